import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../../context/theme";
import { SPACE } from "../../src/design";
import { Text } from "../ui";

const SIDE = 96;
const STROKE = SPACE.sm;
const REACH = (SIDE - STROKE) / 2;
const SWEEP = 1.5 * Math.PI;

function onRim(share) {
  const angle = (share - 0.5) * SWEEP;
  return `${SIDE / 2 + REACH * Math.sin(angle)} ${SIDE / 2 - REACH * Math.cos(angle)}`;
}

function Arc({ share, color }) {
  const isLong = Number(share * SWEEP > Math.PI);
  const path = `M ${onRim(0)} A ${REACH} ${REACH} 0 ${isLong} 1 ${onRim(share)}`;
  return <Path d={path} fill="none" stroke={color} strokeWidth={STROKE} strokeLinecap="round" />;
}

export function ReadinessDial({ score, band, tone }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={`Readiness ${score} of 100, ${band}`}
      style={styles.dial}
    >
      <Svg width={SIDE} height={SIDE} style={StyleSheet.absoluteFill}>
        <Arc share={1} color={colors.line} />
        <Arc share={Math.max(score, 1) / 100} color={colors[tone]} />
      </Svg>
      <Text variant="metric">{score}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { width: SIDE, height: SIDE, alignItems: "center", justifyContent: "center" },
});
