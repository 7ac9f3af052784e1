import { Dimensions, useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE } from "./textScale";

const NARROW_PHONE = 360;
const LARGE_TEXT = 1.3;
// No phone is this narrow, but its browser is once the page is zoomed in.
const ZOOMED_PAGE = 280;

function roomIn({ width, fontScale }) {
  const isNarrow = width < NARROW_PHONE;
  const isZoomed = width < ZOOMED_PAGE;
  const hasLargeText = fontScale * BROWSER_TEXT_SCALE >= LARGE_TEXT || isZoomed;
  return { width, isNarrow, isZoomed, hasLargeText, isCramped: isNarrow || hasLargeText };
}

/** The two ways in which a line runs out of room. `isCramped` is either. */
export function useRoom() {
  return roomIn(useWindowDimensions());
}

/** The same without following a change, for parts that a screen has dozens of. */
export function roomNow() {
  return roomIn(Dimensions.get("window"));
}

/** A text style at the browser's font size, up to `largest` times its own. */
export function scaledType(type, largest = 2) {
  const scale = Math.min(BROWSER_TEXT_SCALE, largest);
  const lineHeight = type.lineHeight && type.lineHeight * scale;
  return { ...type, fontSize: type.fontSize * scale, lineHeight };
}
