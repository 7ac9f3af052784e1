import { oncePerObject } from "../collections.js";

/** Computes once for each book and day, however many cards ask. */
export function oncePerBookAndDay(compute) {
  const resultsOf = oncePerObject(() => new Map());
  return (book, today) => {
    const results = resultsOf(book);
    if (!results.has(today)) results.set(today, compute(book, today));
    return results.get(today);
  };
}
