import { router } from "expo-router";
import { View } from "react-native";
import { themedStyles, useColors } from "../../context/theme";
import { useSyncStatus } from "../../hooks/store";
import { CAPPED, INNER_RING, SIZE, softFill, SPACE } from "../../src/design";
import { countOf } from "../../utils/wording.js";
import { Footnote, Icon, Text, Touchable } from "../ui";

function newsOf({ offline, waiting, refusals, progress, storageFull }) {
  const detail = waiting > 0 && `${waiting} waiting`;
  if (storageFull) {
    return { icon: "warning", tone: "warn", message: "This device's storage is full.", detail };
  }
  if (offline) return { icon: "offline", message: "Showing saved data.", detail };
  if (refusals.length > 0) {
    const message = `${countOf(refusals.length, "change")} could not be kept.`;
    return { icon: "warning", tone: "warn", message, detail: "See why" };
  }
  if (progress === null) return null;
  const message = "Fetching your history, newest first.";
  return { icon: "download", message, detail: `${Math.floor(progress * 100)}%` };
}

/** Says when what is shown may not be current, or a change was not kept. Otherwise draws nothing. */
export function SyncBanner() {
  const styles = useStyles();
  const colors = useColors();
  const news = newsOf(useSyncStatus());
  if (!news) return null;
  const { icon, tone = "muted", message, detail } = news;
  return (
    <View role="status" style={{ backgroundColor: softFill(colors, tone) }}>
      <Touchable onPress={() => router.push("/profile/sync")} style={styles.strip}>
        <Icon name={icon} tone={tone} size={SIZE.smallIcon} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
        <Footnote>{detail}</Footnote>
        <Icon name="next" tone="muted" size={SIZE.smallIcon} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  strip: {
    ...CAPPED,
    ...INNER_RING,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.edge,
  },
  message: { flex: 1 },
}));
