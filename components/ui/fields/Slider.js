import { useState } from "react";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SIZE } from "../../../src/design";
import { Box } from "../elements";
import { SliderControl } from "./SliderControl";

const THUMB = 28;

/** `onChange` follows the thumb, and `onCommit` comes once it is let go. `valueText` is read aloud. */
export function Slider({ value, min = 0, max = 100, step = 1, onCommit = () => {}, ...props }) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const reach = `${((value - min) / (max - min)) * 100}%`;
  return (
    <Box style={styles.slider}>
      <Box style={styles.track}>
        <Box style={[styles.fill, { width: reach }]} />
        <Box style={[styles.thumb, isFocused && styles.focused, { left: reach }]} />
      </Box>
      <SliderControl
        {...{ value, min, max, step, onCommit }}
        inset={THUMB / 2}
        onFocusChange={setFocused}
        {...props}
      />
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  slider: {
    position: "relative",
    height: SIZE.target,
    justifyContent: "center",
    paddingHorizontal: THUMB / 2,
  },
  track: {
    position: "relative",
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
