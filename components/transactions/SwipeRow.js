import { memo, useCallback } from "react";
import { StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Box, hapticTick, Icon, Swipeable, Text } from "../ui";
import { TransactionRow } from "./TransactionRow";

/** A TransactionRow that calls `onSwipe` when it is pulled to the left and let go. */
export const SwipeRow = memo(function SwipeRow({ onSwipe, ...props }) {
  const { row } = props;
  const styles = useStyles();
  const swipe = useCallback(() => {
    hapticTick();
    onSwipe(row);
  }, [onSwipe, row]);

  const behind = (
    <Box style={[StyleSheet.absoluteFill, styles.behind]}>
      <Icon name={row.excluded ? "undo" : "hidden"} tone="warn" />
      <Text variant="label" tone="warn">
        {row.excluded ? "Include" : "Exclude"}
      </Text>
    </Box>
  );
  return (
    <Swipeable behind={behind} onSwipe={swipe} style={styles.front}>
      <TransactionRow {...props} />
    </Swipeable>
  );
});

const useStyles = themedStyles((colors) => ({
  front: { paddingHorizontal: SPACE.edge, backgroundColor: colors.page },
  behind: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACE.sm,
    paddingRight: SPACE.edge,
    backgroundColor: colors.warnSoft,
  },
}));
