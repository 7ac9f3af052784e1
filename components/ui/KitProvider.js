import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { SchemeContext } from "../../context/theme";
import { PALETTES } from "../../src/design";
import { GestureRoot } from "./elements";
import { GLUESTACK_CONFIG, StyledProvider } from "./gluestack";
import { OverlayProvider } from "./overlays/Overlays";

/** What every primitive needs above it. `appearance` is "system", "light" or "dark". */
export function KitProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : appearance;
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <StyledProvider config={GLUESTACK_CONFIG}>
        <GestureRoot style={styles.fill}>
          <OverlayProvider>{children}</OverlayProvider>
        </GestureRoot>
      </StyledProvider>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
