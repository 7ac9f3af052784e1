import { Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "../../../src/design";

/** Dims and shrinks a little while it is pressed. */
export function Target({ style, ...props }) {
  const pressedLook = [styles.dimmed, !useReducedMotion() && styles.shrunk];
  return <Pressable style={({ pressed }) => [style, pressed && pressedLook]} {...props} />;
}

const styles = StyleSheet.create({
  dimmed: { opacity: MOTION.pressedOpacity },
  shrunk: { transform: [{ scale: MOTION.pressedScale }] },
});
