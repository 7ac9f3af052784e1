export { useActivities } from "./useActivities";
export { useCorrection } from "./useCorrection";
export { useDrillDown } from "./useDrillDown";
export { useEntryForm } from "./useEntryForm";
export { useTransaction } from "./useTransaction";
