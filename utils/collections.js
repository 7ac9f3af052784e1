export function sumOf(items, valueOf = (item) => item) {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function addTo(totals, key, amount) {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

export function medianOf(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** Orders strings by code unit, so that every device and the server agree. */
export function ascending(a, b) {
  return a < b ? -1 : Number(a > b);
}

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

/** Computes once for each book and day, however many cards ask. */
export function oncePerBookAndDay(compute) {
  const resultsOf = oncePerObject(() => new Map());
  return (book, today) => {
    const results = resultsOf(book);
    if (!results.has(today)) results.set(today, compute(book, today));
    return results.get(today);
  };
}
