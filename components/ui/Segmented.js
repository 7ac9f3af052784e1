import { themedStyles } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { Box } from "./elements";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useRoom } from "./useRoom";

/** One of two to seven `options`, each `{ value, label }`. `label` names the group. */
export function Segmented({ label, options, value, onChange }) {
  const styles = useStyles();
  const { hasLargeText } = useRoom();
  return (
    <Box role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            haptic
            ringsChild
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.target, hasLargeText && styles.asWideAsText]}
          >
            <Box style={[styles.segment, hasLargeText && styles.padded, isChosen && styles.chosen]}>
              <Text variant="label" tone={isChosen ? "onAccent" : "muted"} align="center">
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
  target: { flexGrow: 1, flexBasis: 0, minHeight: SIZE.target, padding: SPACE.xs },
  asWideAsText: { flexBasis: "auto" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.small,
  },
  padded: { paddingHorizontal: SPACE.sm },
  chosen: { backgroundColor: colors.accent },
}));
