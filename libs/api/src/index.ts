export * from "./lib/batches";
export * from "./lib/httpBackend";
export * from "./lib/serverAddress";
