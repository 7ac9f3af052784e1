import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_500Medium } from "@expo-google-fonts/figtree/500Medium";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { useFonts } from "expo-font";
import { SplashScreen } from "expo-router";
import { AppNavigator } from "../components/shell";
import { StoreGate } from "../hooks/store";

export { CrashScreen as ErrorBoundary } from "../components/shell";

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const [hasFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_500Medium,
    Figtree_600SemiBold,
  });
  return <StoreGate>{hasFonts || fontError ? <AppNavigator /> : null}</StoreGate>;
}
