import { useMemo, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "../../../src/design";
import { offsetOf, SWIPE } from "./swipe";

/** Shows what is `behind` while it is pulled to the left, and calls `onSwipe` when it is let go. */
export function Swipeable({ behind, onSwipe, style, children }) {
  const offset = useSharedValue(0);
  const [isRevealed, setRevealed] = useState(false);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pull = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-SWIPE.start)
        .failOffsetY([-SWIPE.start, SWIPE.start])
        .onStart(() => setRevealed(true))
        .onUpdate(({ translationX }) => offset.set(offsetOf(translationX)))
        .onEnd(({ translationX }, isReleased) => {
          offset.set(withTiming(0, { duration: MOTION.quick }));
          setTimeout(() => setRevealed(false), MOTION.quick);
          if (isReleased && translationX <= -SWIPE.trigger) onSwipe();
        }),
    [offset, onSwipe],
  );

  return (
    <View>
      {isRevealed && behind}
      <GestureDetector gesture={pull}>
        <Animated.View style={[style, slide]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
