export * from "./lib/httpBackend";
export * from "./lib/serverAddress";
