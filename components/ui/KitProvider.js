import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { SchemeContext } from "../../context/theme";
import { GestureRoot } from "./elements";
import { GLUESTACK_CONFIG, StyledProvider } from "./gluestack";
import { OverlayProvider } from "./overlays/Overlays";
import { showPageIn } from "./pageScheme";

/** What every primitive needs above it. `appearance` is "system", "light" or "dark". */
export function KitProvider({ appearance = "system", children }) {
  const systemScheme = useColorScheme() === "light" ? "light" : "dark";
  const scheme = appearance === "system" ? systemScheme : appearance;
  useEffect(() => showPageIn(scheme), [scheme]);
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
