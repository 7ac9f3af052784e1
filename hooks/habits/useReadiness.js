import { useRef } from "react";
import { recordsOn } from "../../utils/habits/days.js";
import { readinessFor } from "../../utils/habits/index.js";
import { recordsOf } from "../../utils/records/book.js";
import { useBook, useRecordActions, useSyncStatus, useToday } from "../store";
import { useWhenSettled } from "./useWhenSettled";
import { useSleepDenied } from "./useSleep";

export function useReadiness() {
  return readinessFor(useBook(), useToday(), { sleepDenied: useSleepDenied() });
}

/** Stores the day's score when this phone's own figure moves, never in answer to another phone's. */
export function useStoredReadiness() {
  const { create } = useRecordActions();
  const sleepDenied = useSleepDenied();
  // A stale phone's score would overwrite a better informed one.
  const isCurrent = useSyncStatus(
    ({ caughtUp, offline, lastSyncedAt, waiting }) =>
      caughtUp && Boolean(lastSyncedAt) && !offline && waiting === 0,
  );
  const lastSeen = useRef(null);

  useWhenSettled((book, date) => {
    if (!isCurrent || recordsOf(book, "linked-accounts").some(({ sample }) => sample)) return;
    const { score } = readinessFor(book, date, { sleepDenied });
    if (lastSeen.current === `${date} ${score}`) return;
    lastSeen.current = `${date} ${score}`;
    const [stored] = recordsOn(book, "readiness-scores", date);
    if (stored?.score !== score) create("readiness-scores", { date, score });
  }, `${isCurrent} ${sleepDenied}`);
}
