import { useEffect, useLayoutEffect, useState } from "react";

const SHEET_SCRIM = "[data-testid=TouchableOpacity]";
const SCROLLER = "div[tabindex='0']";

/** What Modal leaves undone: it forgets its opener when a field inside takes the focus first. */
export function useDialogFocus() {
  const [{ opener, screen, covered }] = useState(() => ({
    opener: document.activeElement,
    screen: document.activeElement?.closest("[role=main]"),
    covered: [...document.querySelectorAll("[aria-modal]")].at(-1),
  }));

  useLayoutEffect(() => {
    // The sheet library makes its scrim a Tab stop with no name, and the first one.
    for (const scrim of document.querySelectorAll(SHEET_SCRIM)) scrim.removeAttribute("tabindex");
    covered?.setAttribute("inert", "");
    return () => covered?.removeAttribute("inert");
  }, [covered]);

  useEffect(
    () => () => {
      // Saving can take the opener away, as a first goal does the empty state's button.
      const heir = opener?.isConnected ? opener : screen?.querySelector(SCROLLER);
      heir?.focus({ preventScroll: true });
    },
    [opener, screen],
  );
}
