export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const FULL_DAY_MS = 24 * HOUR_MS;

/** Midnight falls on a quarter hour in every time zone, so no member's day turns within one. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
