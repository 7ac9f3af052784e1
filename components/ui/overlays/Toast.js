import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../../context/theme";
import { INNER_RING, RADIUS, SIZE, SPACE } from "../../../src/design";
import { Arrival } from "../elements";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;

export function Toast({ toast, floor, onHide }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + floor + SPACE.md;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onHide, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  function act() {
    onHide();
    toast.action.onPress();
  }

  return (
    <View role="status" style={[styles.place, { bottom }]}>
      {toast && (
        <Arrival style={[styles.toast, !toast.action && styles.untouchable]}>
          <Text tone="onAccent" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <>
              <Touchable onPress={act} style={styles.action}>
                <Text variant="strong">{toast.action.title}</Text>
              </Touchable>
              <Touchable label="Hide message" onPress={onHide} style={styles.hide}>
                <Icon name="close" tone="onAccent" />
              </Touchable>
            </>
          )}
        </Arrival>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: "absolute",
    left: SPACE.md,
    right: SPACE.md,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    alignItems: "center",
    width: "100%",
    maxWidth: SIZE.sheet,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  untouchable: { pointerEvents: "none" },
  message: { flex: 1, minWidth: "50%", padding: SPACE.sm },
  hide: { ...INNER_RING, outlineColor: colors.onAccent, padding: SPACE.md, marginRight: -SPACE.xs },
  action: {
    outlineOffset: SPACE.xxs,
    outlineColor: colors.onAccent,
    minHeight: SIZE.target,
    justifyContent: "center",
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
}));
