import { themedStyles, useColors } from "../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../src/design";
import { Box, Fill } from "./elements";
import { Icon } from "./Icon";
import { Column, Inline } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { roomNow } from "./useRoom";

function toPercent(share) {
  return Math.min(Math.max(share || 0, 0), 1) * 100;
}

/**
 * `value` and the optional pace `mark` run from 0 to 1. `tone` is "accent", "muted", "good", "warn"
 * or "bad". Without a `label` it is decoration, for when the text beside it says the same.
 */
export function ProgressBar({ value, mark, tone = "accent", label, height = SPACE.sm }) {
  const styles = useStyles();
  const percent = toPercent(value);
  const fill = { width: `${percent}%`, backgroundColor: useColors()[tone] };
  const described = label && {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(percent),
  };
  return (
    <Box style={[styles.track, { height }]} {...described}>
      <Fill style={[styles.fill, fill]} />
      {typeof mark === "number" && <Box style={[styles.mark, { left: `${toPercent(mark)}%` }]} />}
    </Box>
  );
}

/** A ranked or budgeted line: a name and `value`, a bar for its `share`, and a `detail` below. */
export function ShareRow({ title, value, detail, endDetail, start, share, mark, tone, ...props }) {
  const styles = useStyles();
  const { isCramped } = roomNow();
  const Frame = props.onPress ? Touchable : Box;
  return (
    <Frame accessible style={styles.shareRow} {...props}>
      {!isCramped && start}
      <Column gap="xs" grow>
        <Inline spread wrap={isCramped} style={styles.lines}>
          <Text lines={2} style={styles.shrink}>
            {title}
          </Text>
          <Text variant="amount">{value}</Text>
        </Inline>
        <ProgressBar value={share} mark={mark} tone={tone} height={6} />
        {detail || endDetail ? (
          <Inline spread wrap align="flex-start" style={styles.lines}>
            <Text variant="small" tone="muted" style={styles.shrink}>
              {detail}
            </Text>
            <Text tabular variant="small" tone={["warn", "bad"].includes(tone) ? tone : "muted"}>
              {endDetail}
            </Text>
          </Inline>
        ) : null}
      </Column>
      {props.onPress && <Icon name="next" tone="muted" size={SIZE.smallIcon} />}
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { position: "relative", borderRadius: RADIUS.pill, backgroundColor: colors.line },
  fill: { height: "100%", borderRadius: RADIUS.pill },
  mark: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  shareRow: { flexDirection: "row", alignItems: "center", gap: SPACE.md, minHeight: SIZE.target },
  lines: { rowGap: 0 },
  shrink: { flexShrink: 1 },
}));
