import { Dimensions } from "react-native";
import { SIZE } from "../../src/design";
import { Column, Inline } from "./layout";
import { useRoom } from "./useRoom";

const TWO_PANES = 740;

/** On a tablet, `side` stands beside the children. On a phone it follows them, with no wrapper. */
export function Panes({ side, children }) {
  const { width, hasLargeText } = useRoom();
  const screen = Dimensions.get("screen");
  // A phone that is turned keeps its one column, and with it any sheet that is open.
  const isTablet = Math.min(screen.width, screen.height) >= SIZE.column;
  if (!isTablet || width < TWO_PANES || hasLargeText) {
    return (
      <>
        {children}
        {side}
      </>
    );
  }
  return (
    <Inline gap="edge" align="flex-start">
      <Column grow gap="edge">
        {children}
      </Column>
      <Column grow gap="edge">
        {side}
      </Column>
    </Inline>
  );
}
