export { ChangeRow } from "./ChangeRow";
export { FirstSync } from "./FirstSync";
export { RefusalToasts } from "./RefusalToasts";
export { SyncBanner } from "./SyncBanner";
export { useSignOut } from "./useSignOut";
