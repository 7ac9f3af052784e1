// The router takes a covered screen out of the layout. A list then measures its rows as empty and
// mounts them all to fill itself. Here a covered screen keeps its layout, and is only not drawn.
import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

function Layer({ children }) {
  return <View style={[styles.layer, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const LAYERING = { screenLayout: ({ children }) => <Layer>{children}</Layer> };

export function presentationOf() {
  return "transparentModal";
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { contentVisibility: "hidden" },
});
