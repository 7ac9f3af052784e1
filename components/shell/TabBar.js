import { themedStyles } from "../../context/theme";
import { CAPPED, INNER_RING, RADIUS, SIZE, SPACE } from "../../src/design";
import { SyncBanner } from "../sync";
import { Box, Icon, Text, ToastFloor, Touchable } from "../ui";

export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();

  function open(route) {
    const press = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!press.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <Box role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ToastFloor>
        <SyncBanner />
        <Box role="tablist" style={styles.tabs}>
          {state.routes.map((route, index) => {
            const { title, icon } = descriptors[route.key].options;
            const isActive = index === state.index;
            const tone = isActive ? "text" : "muted";
            return (
              <Touchable
                key={route.key}
                haptic
                role="tab"
                aria-selected={isActive}
                onPress={() => open(route)}
                style={styles.tab}
              >
                <Box style={[styles.marker, isActive && styles.activeMarker]} />
                <Icon name={icon} tone={tone} size={22} />
                <Text variant="tab" tone={tone} lines={1}>
                  {title}
                </Text>
              </Touchable>
            );
          })}
        </Box>
      </ToastFloor>
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.page },
  tabs: { ...CAPPED, flexDirection: "row", height: SIZE.tabBar },
  tab: { ...INNER_RING, flex: 1, alignItems: "center", gap: SPACE.xxs },
  marker: { width: 20, height: 2, marginBottom: SPACE.xs + SPACE.xxs, borderRadius: RADIUS.pill },
  activeMarker: { backgroundColor: colors.text },
}));
