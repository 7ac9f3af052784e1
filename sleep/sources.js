// A SleepSource is `{ name, requestAccess(), getNights(from, to) }`. A night is
// `{ date, minutesAsleep, source }`, and both calls throw "denied" without permission.
import { shiftDay } from "../utils/calendar.js";
import { nightsFrom } from "../utils/habits/nights.js";

export const DENIED = "denied";

export function fixedSleepSource(nights, name = "Fixed nights") {
  return {
    name,
    requestAccess: async () => {},
    getNights: async (from, to) =>
      nights
        .filter(({ date }) => date >= from && date <= to)
        .map((night) => ({ ...night, source: name })),
  };
}

export function deniedSleepSource() {
  const refuse = () => Promise.reject(new Error(DENIED));
  return { name: "Denied", requestAccess: refuse, getNights: refuse };
}

/** A source over a store whose `spansAsleep(start, end)` gives `{ start, end }` in milliseconds. */
export function healthStoreSource({ name, requestAccess, spansAsleep }, timezone) {
  return {
    name,
    requestAccess,
    async getNights(from, to) {
      // Two days either side hold the whole of the first and last nights in any zone.
      const spans = await spansAsleep(new Date(shiftDay(from, -2)), new Date(shiftDay(to, 2)));
      return fixedSleepSource(nightsFrom(spans, timezone), name).getNights(from, to);
    },
  };
}
