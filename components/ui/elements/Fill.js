import Animated, { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "../../../src/design";

const GLIDE = { transitionProperty: "width", transitionDuration: MOTION.standard };

/** A Box that glides to each new width. */
export function Fill({ style }) {
  return <Animated.View style={[style, !useReducedMotion() && GLIDE]} />;
}
