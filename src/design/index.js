export * from "./colors.js";
export * from "./mark.js";
export * from "./measures.js";
export * from "./type.js";
