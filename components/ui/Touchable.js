import { Platform, Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { DISABLED_OPACITY, MOTION } from "../../src/design";
import { hapticTick } from "./haptics";

/** Anything that can be tapped. Without a `label`, a screen reader reads the text inside. */
export function Touchable({ label, role = "button", haptic, disabled, onPress, style, ...props }) {
  const isStill = useReducedMotion();

  function press(event) {
    if (haptic) hapticTick();
    onPress(event);
  }

  // In a browser, Space presses only a button by itself, and scrolls past a switch or a choice.
  function pressOnSpace(event) {
    if (event.key !== " " || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!disabled && !event.repeat) press(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={Platform.OS === "web" && role !== "button" ? pressOnSpace : undefined}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isStill && styles.shrunk,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: MOTION.pressedOpacity },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
  disabled: { opacity: DISABLED_OPACITY },
});
