import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { wallClock } from "../utils/calendar.js";
import { FieldError } from "../utils/FieldError.js";
import { applyWrites, recordsOf } from "../utils/records/book.js";
import { writesFor } from "../utils/records/changes.js";
import { profileOf } from "../utils/records/types/profiles.js";
import { oncePerObject } from "../utils/remember.js";

function replay(book, change) {
  try {
    return applyWrites(book, writesFor(book, change));
  } catch (error) {
    // Another phone's write got there first. The change stays queued, and the server decides.
    if (error instanceof FieldError) return book;
    throw error;
  }
}

const lastReplayOn = oncePerObject((confirmed) => ({ changes: [], book: confirmed }));

/** The confirmed book with the queue on top. A new edit replays only itself. */
export function selectBook({ cache, outbox: { changes } }) {
  const last = lastReplayOn(cache.book);
  if (last.changes !== changes) {
    const isExtension = last.changes.every((change, index) => change === changes[index]);
    last.book = isExtension
      ? changes.slice(last.changes.length).reduce(replay, last.book)
      : changes.reduce(replay, cache.book);
    last.changes = changes;
  }
  return last.book;
}

export function selectProfile(state) {
  return profileOf(selectBook(state));
}

const latestWallClock = lruMemoize(wallClock);

/** `{ day, minutes }` in the member's time zone. */
export function selectWallClock(state) {
  return latestWallClock(state.clock, selectProfile(state).timezone);
}

export function selectStage(state) {
  if (!state.member.signedIn) return "signedOut";
  if (state.status.onboarding) return "onboarding";
  if (recordsOf(selectBook(state), "budget-plans").length > 0) return "ready";
  return state.cache.caughtUp && state.cache.cursor ? "onboarding" : "loading";
}

/** The queued changes that the member made. The app stores the readiness score by itself. */
export const selectOwnChanges = createSelector([(state) => state.outbox.changes], (changes) =>
  changes.filter(({ type }) => type !== "readiness-scores"),
);

export const selectSyncStatus = createSelector(
  [
    (state) => state.status,
    selectOwnChanges,
    (state) => state.outbox.refusals,
    (state) => state.cache.caughtUp,
  ],
  ({ download, cacheUnsaved, queueUnsaved, ...status }, changes, refusals, caughtUp) => ({
    ...status,
    storageFull: cacheUnsaved || queueUnsaved,
    waiting: changes.length,
    changes,
    refusals,
    caughtUp,
    progress: download && download.received / Math.max(1, download.received + download.remaining),
  }),
);
