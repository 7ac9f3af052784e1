import { memo, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { themedStyles } from "../../context/theme";
import { MOTION, SPACE } from "../../src/design";
import { hapticTick, Icon, Text } from "../ui";
import { openTransaction, TransactionRow } from "./TransactionRow";

const START = 16;
const TRIGGER = 88;
const FURTHEST = 132;

/** A TransactionRow that calls `onSwipe` when it is pulled to the left and let go. */
export const SwipeRow = memo(function SwipeRow({ onSwipe, ...props }) {
  const { row } = props;
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [isRevealed, setRevealed] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pull = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-START)
        .failOffsetY([-START, START])
        .onStart(() => setRevealed(true))
        .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(translationX, -FURTHEST), 0)))
        .onEnd(({ translationX }, isReleased) => {
          offset.set(withTiming(0, { duration: MOTION.quick }));
          setTimeout(() => setRevealed(false), MOTION.quick);
          if (!isReleased || translationX > -TRIGGER) return;
          hapticTick();
          onSwipe(row);
        }),
    [offset, onSwipe, row],
  );

  // A browser sends a click when a swipe made with the mouse ends.
  const open = useCallback((tapped) => isRevealed || openTransaction(tapped), [isRevealed]);

  return (
    <View>
      {isRevealed && (
        <View style={[StyleSheet.absoluteFill, styles.behind]}>
          <Icon name={row.excluded ? "undo" : "hidden"} tone="warn" />
          <Text variant="label" tone="warn">
            {row.excluded ? "Include" : "Exclude"}
          </Text>
        </View>
      )}
      <GestureDetector gesture={pull} touchAction="pan-y">
        <Animated.View style={[styles.front, slide]}>
          <TransactionRow {...props} onOpen={open} />
        </Animated.View>
      </GestureDetector>
    </View>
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
