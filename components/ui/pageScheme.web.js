import { PALETTES } from "../../src/design";

/** The browser's scroll bars and the focus ring follow the scheme too. */
export function showPageIn(colorScheme) {
  Object.assign(document.documentElement.style, {
    colorScheme,
    backgroundColor: PALETTES[colorScheme].page,
  });
}
