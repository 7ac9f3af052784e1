export * from "./regions";
export * from "./useEmailCode";
export * from "./useExport";
export * from "./useOnboarding";
export * from "./useServerAction";
export * from "./useSessions";
