export { outcomeLabel } from "./ImportResult";
export { ImportSheet } from "./ImportSheet";
