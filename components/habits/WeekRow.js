import { themedStyles } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { WEEKDAY_NAMES } from "../../utils/dateLabels.js";
import { Box, Icon, Inline, Text, Touchable } from "../ui";

/** Monday to Sunday. A day up to today can be ticked or cleared. */
export function WeekRow({ days, today, onMark }) {
  const styles = useStyles();
  return (
    <Inline yields gap="none">
      {days.map(({ date, kept }, index) => (
        <Touchable
          key={date}
          haptic
          role="checkbox"
          aria-checked={kept}
          label={`Kept on ${WEEKDAY_NAMES[index]}`}
          disabled={date > today}
          onPress={() => onMark(date, !kept)}
          style={styles.day}
        >
          <Text variant="caption" tone={date === today ? "text" : "muted"}>
            {WEEKDAY_NAMES[index][0]}
          </Text>
          <Box style={[styles.dot, date === today && styles.today, kept && styles.kept]}>
            {kept && <Icon name="check" tone="onAccent" size={SIZE.smallIcon} />}
          </Box>
        </Touchable>
      ))}
    </Inline>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { outlineOffset: 0, flex: 1, minWidth: SIZE.chip, alignItems: "center", gap: SPACE.xs },
  dot: {
    width: SIZE.chip,
    height: SIZE.chip,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.inset,
  },
  today: { borderColor: colors.text },
  kept: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
