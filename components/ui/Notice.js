import { themedStyles, useColors } from "../../context/theme";
import { RADIUS, SPACE } from "../../src/design";
import { Box } from "./elements";
import { Button, RoundButton } from "./Button";
import { Icon, IconDisc } from "./Icon";
import { Column, Inline } from "./layout";
import { Text } from "./Text";
import { roomNow } from "./useRoom";

const TONE_ICONS = { muted: "info", good: "done", warn: "warning", bad: "warning" };

function Actions({ actions, small, secondaryStyle }) {
  return actions.map((action, index) => (
    <Button
      key={action.title}
      small={small}
      variant={index ? "quiet" : "primary"}
      style={action.variant === "secondary" && secondaryStyle}
      {...action}
    />
  ));
}

/**
 * A banner. `tone` is "muted", "good", "warn" or "bad". `actions` are Button props, the main one
 * first. With neither `title` nor `message` it draws nothing, so an error can be passed as it is.
 */
export function Notice({
  tone = "muted",
  icon,
  title,
  message,
  actions = [],
  onDismiss,
  children,
}) {
  const styles = useStyles();
  const colors = useColors();
  if (!title && !message) return null;
  return (
    <Box
      role={tone === "bad" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] ?? colors.card }]}
    >
      {!roomNow().hasLargeText && <Icon name={icon ?? TONE_ICONS[tone]} tone={tone} />}
      <Column grow>
        <Column gap="xxs">
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text>{message}</Text> : null}
        </Column>
        {children}
        {actions.length > 0 && (
          <Inline wrap>
            <Actions small actions={actions} secondaryStyle={tone !== "muted" && styles.onTint} />
          </Inline>
        )}
      </Column>
      {onDismiss && (
        <Box style={styles.dismiss}>
          <RoundButton icon="close" label="Dismiss" onPress={onDismiss} />
        </Box>
      )}
    </Box>
  );
}

/** What a screen or card shows when it has nothing yet, and what to do next. */
export function EmptyView({ icon, title, message, actions = [] }) {
  const styles = useStyles();
  return (
    <Column gap="lg" align="center" style={styles.empty}>
      {icon && <IconDisc name={icon} size={56} />}
      <Column gap="xs" style={styles.narrow}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {actions.length > 0 && (
        <Column gap="xs" style={styles.narrow}>
          <Actions actions={actions} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  onTint: { backgroundColor: colors.card },
  notice: { flexDirection: "row", gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  dismiss: { margin: -SPACE.md, marginLeft: -SPACE.sm },
  empty: { paddingVertical: SPACE.xl },
  narrow: { width: "100%", maxWidth: 300 },
}));
