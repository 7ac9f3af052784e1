import { dayNumber } from "../../../utils/calendar.js";

// Keeps matching linear when thousands of rows share a day and an amount.
const MOST_TRIED = 60;

/** Entries by a key and a day. Those in `taken` are passed over. */
export function poolOf(entries, keyOf, taken) {
  const byKey = new Map();
  for (const entry of entries) {
    const [key, day] = [keyOf(entry), dayNumber(entry.row.date)];
    const days = byKey.get(key) ?? byKey.set(key, new Map()).get(key);
    if (days.has(day)) days.get(day).entries.push(entry);
    else days.set(day, { entries: [entry], first: 0 });
  }

  function find(key, day, accepts) {
    const queue = byKey.get(key)?.get(day);
    if (!queue) return null;
    while (taken.has(queue.entries[queue.first])) queue.first++;
    const tried = queue.entries.slice(queue.first, queue.first + MOST_TRIED);
    return tried.find((entry) => !taken.has(entry) && accepts(entry)) ?? null;
  }

  return { has: (key) => byKey.has(key), find };
}

/** The whole numbers from `least` to `most`, nearest to zero first. */
export function gapsFrom(least, most) {
  const gaps = Array.from({ length: most - least + 1 }, (_, index) => most - index);
  return gaps.sort((a, b) => Math.abs(a) - Math.abs(b));
}
