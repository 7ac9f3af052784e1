/** A phone scales every text by itself. */
export const BROWSER_TEXT_SCALE = 1;
