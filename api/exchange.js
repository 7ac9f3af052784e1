// One full exchange with the server: send the queue, and take every page of changes.
import { LIMITS } from "../constants/limits.js";
import { historyReceived, pageReceived } from "../storage/slices/cache.js";
import { canRestore } from "../utils/records/changes.js";

// A copy of the whole record is most of a change's size.
function asSent(change) {
  return canRestore(change) ? change : { ...change, whole: undefined };
}

export async function exchangeChanges({ store, saveQueue, saveCache, saveCacheBeforeQueue }, http) {
  const { deviceId } = store.getState().outbox;
  let more;
  do {
    const changes = store.getState().outbox.changes.slice(0, LIMITS.changesPerSync).map(asSent);
    const { cursor } = store.getState().cache;
    if (changes.length > 0) await saveQueue();
    const { data } = await http.post("/sync", { deviceId, cursor, changes });
    // The member signed out while the request was under way.
    if (store.getState().outbox.deviceId !== deviceId) return;
    const restarted = cursor === null || Boolean(data.reset);
    store.dispatch(
      pageReceived({ ...data, restarted, answeredThrough: changes.at(-1)?.number ?? 0 }),
    );
    if (changes.length > 0) saveCacheBeforeQueue();
    else saveCache();
    more = data.more;
  } while (more || store.getState().outbox.changes.length > 0);
}

/** Fetches the months that did not fit in the cache. They stay in memory until the app closes. */
export async function fetchMissingMonths({ store }, http) {
  const { missingBefore: before } = store.getState().cache;
  if (!before) return;
  const pages = [];
  let cursor;
  do {
    const { data } = await http.get("/sync/history", { params: { before, cursor } });
    pages.push(data.writes);
    cursor = data.next;
  } while (cursor);
  if (store.getState().cache.missingBefore === before)
    store.dispatch(historyReceived(pages.flat()));
}
