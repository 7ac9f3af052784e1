import { setBackgroundColorAsync } from "expo-system-ui";
import { PALETTES } from "../../src/design";

/** Colours what lies behind the app's own views. */
export function showPageIn(scheme) {
  setBackgroundColorAsync(PALETTES[scheme].page);
}
