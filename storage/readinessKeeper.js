import { recordsOn } from "../utils/habits/days.js";
import { readinessFor } from "../utils/habits/index.js";
import { recordsOf } from "../utils/records/book.js";
import { createRecord } from "./edits.js";
import { selectBook } from "./selectors.js";

/** Whether the phone knows all that it can: it has heard from the server, or failed to reach it. */
export function selectIsInformed({ cache, status }) {
  return cache.caughtUp && (status.offline || Boolean(status.lastSyncedAt));
}

/**
 * Gives `keep(date)`, which stores the day's score when this phone's own figure has moved. It never
 * answers another phone's score: two that disagree, as when only one may read sleep, would not stop.
 */
export function readinessKeeper({ getState, dispatch }) {
  let lastSeen = null;
  return function keep(date) {
    const state = getState();
    const book = selectBook(state);
    const hasSample = recordsOf(book, "linked-accounts").some(({ sample }) => sample);
    if (!selectIsInformed(state) || hasSample) return;
    const { score } = readinessFor(book, date, { sleepDenied: state.status.sleepDenied });
    const seen = `${state.member.userId} ${date} ${score}`;
    if (seen === lastSeen) return;
    lastSeen = seen;
    const [stored] = recordsOn(book, "readiness-scores", date);
    if (stored?.score !== score) dispatch(createRecord("readiness-scores", { date, score }));
  };
}
