export * from "./reading";
export * from "./StoreGate";
export * from "./writing";
