import { useWindowDimensions } from "react-native";

const NARROW_PHONE = 360;
const LARGE_TEXT = 1.3;

/** The two ways in which a line runs out of room. */
export function useRoom() {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < NARROW_PHONE, hasLargeText: fontScale >= LARGE_TEXT };
}
