const USUAL_FONT_SIZE = 16;

const { fontSize } = window.getComputedStyle(document.documentElement);

/** Sizes in pixels ignore the browser's font size setting, so it is read as the page loads. */
export const BROWSER_TEXT_SCALE = Math.max(1, parseFloat(fontSize) / USUAL_FONT_SIZE);
