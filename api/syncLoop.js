// Decides when to sync: soon after an edit, now and then while idle, and with backoff after a failure.
import { firstRecentMonth } from "../storage/cacheKeeper.js";
import { statusChanged } from "../storage/slices/status.js";
import { exchangeChanges, fetchMissingMonths } from "./exchange.js";

const AFTER_EDIT_MS = 250;
const WHILE_IDLE_MS = 60_000;
const FIRST_RETRY_MS = 1000;

/** Doubles up to the idle interval. The jitter keeps phones from returning all at once. */
export function retryDelay(failures, random = Math.random()) {
  return Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), WHILE_IDLE_MS) * (0.75 + random / 4);
}

export function createSyncLoop(storage, http, now) {
  const { store } = storage;
  let running = storage.loaded;
  let upNext = null;
  let failures = 0;
  let automatic = false;
  let wantsWholeHistory = false;
  let timer;

  function syncIn(delay) {
    clearTimeout(timer);
    if (automatic) timer = setTimeout(sync, delay);
  }

  async function runOnce() {
    upNext = null;
    if (!store.getState().member.signedIn) return false;
    store.dispatch(statusChanged({ syncing: true }));
    try {
      await exchangeChanges(storage, http);
      if (wantsWholeHistory || store.getState().cache.missingBefore > firstRecentMonth(now())) {
        await fetchMissingMonths(storage, http);
      }
      failures = 0;
      store.dispatch(statusChanged({ syncing: false, lastSyncedAt: now() }));
    } catch (error) {
      failures += 1;
      store.dispatch(statusChanged({ syncing: false, offline: error.status !== 401 }));
    }
    const idleDelay = store.getState().outbox.changes.length > 0 ? AFTER_EDIT_MS : WHILE_IDLE_MS;
    syncIn(failures > 0 ? retryDelay(failures) : idleDelay);
    return failures === 0;
  }

  /** Resolves, to whether it worked, after a sync that began after this call. */
  function sync() {
    upNext ??= running.then(runOnce);
    running = upNext;
    return upNext;
  }

  let { lastNumber } = store.getState().outbox;
  store.subscribe(() => {
    const edited = store.getState().outbox.lastNumber > lastNumber;
    ({ lastNumber } = store.getState().outbox);
    if (edited) syncIn(AFTER_EDIT_MS);
  });

  return {
    sync,
    /** Automatic syncs run only while the app is in front. */
    setAutomatic(isOn) {
      automatic = isOn;
      syncIn(0);
    },
    async loadWholeHistory() {
      wantsWholeHistory = true;
      if (store.getState().cache.missingBefore) await sync();
    },
  };
}
