import { useState } from "react";
import { View } from "react-native";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SIZE } from "../../../src/design";
import { SliderControl } from "./SliderControl";

const THUMB = 28;

/** `onChange` follows the thumb, and `onCommit` comes once it is let go. `valueText` is read aloud. */
export function Slider({ value, min = 0, max = 100, step = 1, onCommit = () => {}, ...props }) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const reach = `${((value - min) / (max - min)) * 100}%`;
  return (
    <View style={styles.slider}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: reach }]} />
        <View style={[styles.thumb, isFocused && styles.focused, { left: reach }]} />
      </View>
      <SliderControl
        {...{ value, min, max, step, onCommit }}
        inset={THUMB / 2}
        onFocusChange={setFocused}
        {...props}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: { height: SIZE.target, justifyContent: "center", paddingHorizontal: THUMB / 2 },
  track: {
    height: 6,
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumb: {
    position: "absolute",
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.page}, 0 0 0 4px ${colors.accent}` },
}));
