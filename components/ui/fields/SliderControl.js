import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { hapticTick } from "../haptics";

const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The slider's touch surface. A vertical drag is left to the page, which scrolls. */
export function SliderControl({
  label,
  valueText,
  value,
  min,
  max,
  step,
  inset,
  onChange,
  onCommit,
}) {
  const [width, setWidth] = useState(0);
  const snap = (number) => Math.min(Math.max(Math.round(number / step) * step, min), max);
  const valueAt = ({ x }) => snap(min + ((x - inset) / (width - 2 * inset)) * (max - min));

  function move(next) {
    if (next === value) return;
    hapticTick();
    onChange(next);
  }

  function settle(next) {
    move(next);
    onCommit(next);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate((touch) => move(valueAt(touch)))
    .onEnd((touch) => settle(valueAt(touch)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((touch, isTap) => isTap && settle(valueAt(touch)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        accessibilityValue={{ min, max, now: value, text: valueText }}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          settle(snap(value + (nativeEvent.actionName === "increment" ? step : -step)))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
