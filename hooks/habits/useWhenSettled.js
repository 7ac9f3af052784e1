import { useEffect, useEffectEvent, useState } from "react";
import { useSelector } from "react-redux";
import { watchForeground } from "../../storage/device";
import { selectBook, selectStage } from "../../storage/selectors.js";
import { useToday } from "../store";

const QUIET_MS = 2000;

/** A number that rises each time the app comes to the front. */
export function useReturns() {
  const [count, setCount] = useState(0);
  useEffect(() => watchForeground((isInFront) => isInFront && setCount((last) => last + 1)), []);
  return count;
}

/**
 * Runs `work(book, today)` once the member's records, the day and `cause` have stood still for a
 * moment, so that no tap waits for it. Leaving the app does not wait.
 */
export function useWhenSettled(work, cause) {
  const book = useSelector((state) => (selectStage(state) === "ready" ? selectBook(state) : null));
  const today = useToday();
  const run = useEffectEvent(work);
  useEffect(() => {
    if (!book) return undefined;
    const timer = setTimeout(() => run(book, today), QUIET_MS);
    const stopWatching = watchForeground((isInFront) => isInFront || run(book, today));
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [book, today, cause]);
}
