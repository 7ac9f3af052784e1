import { useEffect, useLayoutEffect, useState } from "react";

const SHEET_SCRIM = "[data-testid=TouchableOpacity]";

/** What Modal leaves undone: it forgets its opener when a field inside takes the focus first. */
export function useDialogFocus() {
  const [{ opener, covered }] = useState(() => ({
    opener: document.activeElement,
    covered: [...document.querySelectorAll("[aria-modal]")].at(-1),
  }));

  useLayoutEffect(() => {
    // The sheet library makes its scrim a Tab stop with no name, and the first one.
    for (const scrim of document.querySelectorAll(SHEET_SCRIM)) scrim.removeAttribute("tabindex");
    covered?.setAttribute("inert", "");
    return () => covered?.removeAttribute("inert");
  }, [covered]);

  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
}
