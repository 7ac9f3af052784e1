import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { Box } from "./Box";
import { offsetOf, SWIPE } from "./swipe";

export function Swipeable({ behind, onSwipe, style, children }) {
  const pressedAt = useRef(null);
  const [offset, setOffset] = useState(null);
  const isPulled = offset !== null;

  function follow({ buttons, clientX, currentTarget, pointerId }) {
    if (!buttons || pressedAt.current === null) return;
    const travel = clientX - pressedAt.current;
    if (!isPulled && travel > -SWIPE.start) return;
    // The click that ends a swipe made with a mouse then misses the buttons inside.
    currentTarget.setPointerCapture(pointerId);
    setOffset(offsetOf(travel));
  }

  function end({ type }) {
    pressedAt.current = null;
    setOffset(null);
    if (type === "pointerup" && isPulled && offset <= -SWIPE.trigger) onSwipe();
  }

  return (
    <Box
      style={[styles.place, isPulled && styles.placed]}
      onPointerDown={({ clientX }) => (pressedAt.current = clientX)}
      onPointerMove={follow}
      onPointerUp={end}
      onPointerCancel={end}
    >
      {isPulled && behind}
      <Box style={[style, isPulled && { transform: `translateX(${offset}px)` }]}>{children}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  place: { touchAction: "pan-y pinch-zoom" },
  placed: { position: "relative" },
});
