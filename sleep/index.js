import { healthStoreSource } from "./sources.js";
import { openHealthStore } from "./store";

export { DENIED } from "./sources.js";

/** This device's SleepSource, or null where there is no health store. */
export async function openSleepSource(timezone) {
  const store = await openHealthStore();
  return store && healthStoreSource(store, timezone);
}
