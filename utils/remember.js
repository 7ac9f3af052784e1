const MOST_REMEMBERED = 30_000;

/** Computes once for each immutable object, and forgets when the object is collected. */
export function oncePerObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}

/** Computes once for each distinct string. For small sets of keys: nothing is forgotten. */
export function oncePerKey(compute) {
  const results = new Map();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined || results.has(key)) return known;
    return results.set(key, compute(key)).get(key);
  };
}

/** As `oncePerKey`, for keys without end: it starts afresh when it holds too many. */
export function rememberRecent(compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      if (results.size >= MOST_REMEMBERED) results.clear();
      results.set(key, (result = compute(key)));
    }
    return result;
  };
}

/** Computes once for each book and day, however many cards ask. */
export function oncePerBookAndDay(compute) {
  const resultsOf = oncePerObject(() => new Map());
  return (book, today) => {
    const results = resultsOf(book);
    if (!results.has(today)) results.set(today, compute(book, today));
    return results.get(today);
  };
}

/** Builds a table on first use, so that starting up pays nothing for it. */
export function lazily(build) {
  let table;
  return () => (table ??= build());
}
