import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { MOTION } from "../../../src/design";

/** A view that rises into place when it is mounted. */
export function Arrival({ style, ...props }) {
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : MOTION.rise));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: MOTION.quick,
      useNativeDriver: true,
    });
    rise.start();
    return rise.stop;
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
