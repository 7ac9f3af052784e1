// The router's own navigators take a covered screen out of the layout, so a list measures its rows
// as empty and coming back lays it all out again. Here a covered screen is only not drawn.
import { StackRouter, TabRouter, withLayoutContext } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useNavigationBuilder } from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE } from "../../src/design";
import { Box } from "../ui";
import "./caret.web";
import { focusScreen } from "./keyboard.web";

function Layers({ state, descriptors }) {
  const shownKey = state.routes[state.index].key;
  const [visited, setVisited] = useState([]);
  const mounted = state.routes.filter(({ key }) => key === shownKey || visited.includes(key));
  if (!visited.includes(shownKey)) setVisited(mounted.map(({ key }) => key));

  const shown = useRef(null);
  useEffect(() => focusScreen(shown.current), [shownKey]);

  return (
    <Box style={styles.layers}>
      {mounted.map(({ key }) => (
        <Box
          key={key}
          ref={key === shownKey ? shown : null}
          data-layer
          aria-hidden={key !== shownKey}
          style={[styles.layer, key !== shownKey && styles.covered]}
        >
          {descriptors[key].render()}
        </Box>
      ))}
    </Box>
  );
}

function StackOfLayers(props) {
  const { NavigationContent, ...navigator } = useNavigationBuilder(StackRouter, props);
  return (
    <NavigationContent>
      <Layers {...navigator} />
    </NavigationContent>
  );
}

function TabsOfLayers({ tabBar, ...props }) {
  const { NavigationContent, ...navigator } = useNavigationBuilder(TabRouter, props);
  const insets = useSafeAreaInsets();
  return (
    <NavigationContent>
      <BottomTabBarHeightContext value={SIZE.tabBar}>
        <Layers {...navigator} />
      </BottomTabBarHeightContext>
      {tabBar({ ...navigator, insets })}
    </NavigationContent>
  );
}

export const Stack = withLayoutContext(StackOfLayers);
export const Tabs = withLayoutContext(TabsOfLayers);

const styles = StyleSheet.create({
  layers: { flex: 1, position: "relative", zIndex: 0 },
  layer: { position: "absolute", inset: 0, contain: "strict" },
  covered: { contentVisibility: "hidden", zIndex: -1 },
});
