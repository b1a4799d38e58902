export * from "./lib/apiFailure";
export * from "./lib/limits";
export * from "./lib/ports";
export * from "./lib/records";
export * from "./lib/routes";
