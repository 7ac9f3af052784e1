// Keeps the store's confirmed book and its files in step.
import { HISTORY_MONTHS } from "../constants/limits.js";
import { monthOf, shiftMonth } from "../utils/calendar.js";
import { olderShelvesRead, recentShelvesRead } from "./slices/cache.js";
import { statusChanged } from "./slices/status.js";

const SHELVES_PER_SLICE = 6;

function nextTurn() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** The first month that the budget reads, with one to spare for time zones. */
export function firstRecentMonth(now) {
  return shiftMonth(monthOf(new Date(now).toISOString()), -HISTORY_MONTHS);
}

// After the first screen and in slices, so that taps are answered meanwhile.
async function readInSlices(files, entries, firstScreenShown) {
  if (entries.length > 0) await firstScreenShown;
  const whole = { book: {}, intact: true };
  for (let start = 0; start < entries.length; start += SHELVES_PER_SLICE) {
    await nextTurn();
    const { book, intact } = await files.readShelves(
      entries.slice(start, start + SHELVES_PER_SLICE),
    );
    for (const type of Object.keys(book)) whole.book[type] = { ...whole.book[type], ...book[type] };
    whole.intact &&= intact;
  }
  return whole;
}

export async function keepCache(store, files, { now, firstScreenShown }) {
  const { recent, older } = await files.open(firstRecentMonth(now()));
  store.dispatch(recentShelvesRead(recent));

  let saved;
  const loaded = readInSlices(files, older, firstScreenShown).then((shelves) => {
    store.dispatch(olderShelvesRead(shelves));
    saved = store.getState().cache;
  });

  let work = loaded;
  async function saveIfChanged() {
    const { cache } = store.getState();
    if (cache === saved) return;
    await nextTurn();
    try {
      await (cache.cursor === null ? files.erase() : files.save(cache));
      saved = cache;
    } catch {
      // The earlier cache stays whole on disk, and the next sync tries again.
    }
    store.dispatch(statusChanged({ cacheUnsaved: saved !== cache }));
  }

  return { loaded, save: () => (work = work.then(saveIfChanged)) };
}
