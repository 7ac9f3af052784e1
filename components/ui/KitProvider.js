import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SchemeContext } from "../../context/theme";
import { PALETTES } from "../../src/design";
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
        <GestureHandlerRootView>
          <OverlayProvider>{children}</OverlayProvider>
        </GestureHandlerRootView>
      </StyledProvider>
    </SchemeContext>
  );
}
