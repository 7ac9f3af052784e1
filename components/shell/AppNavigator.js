import { SplashScreen, useSitemap } from "expo-router";
import { useEffect } from "react";
import { useAppearance, useStage } from "../../hooks/store";
import { useWarmUp } from "../../hooks/useWarmUp";
import { HabitKeeper } from "../habits";
import { RefusalToasts } from "../sync";
import { KitProvider } from "../ui";
import { Stack } from "./navigators";

// Health Connect links to the Privacy screen, whether or not anyone has signed in.
const OPEN_TO_ALL = "profile/privacy";
const OWN_GUARD = ["(tabs)", "sign-in", "onboarding", OPEN_TO_ALL];
const MODAL_ROUTES = ["impulse"];

// Read from the router, so that a new route is guarded without being listed.
function useMemberRoutes() {
  return useSitemap()
    .children.filter((route) => !route.isInternal)
    .map((route) => route.contextKey.replace(/^\.\/|(\/_layout)?\.js$/g, ""))
    .filter((name) => !OWN_GUARD.includes(name));
}

// Apart from the navigator, which would otherwise be drawn again after every edit.
function WarmUp() {
  useWarmUp();
  return null;
}

export function AppNavigator() {
  const stage = useStage();
  const memberRoutes = useMemberRoutes();
  useEffect(() => void SplashScreen.hideAsync(), []);

  return (
    <KitProvider appearance={useAppearance().appearance}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={stage === "ready"}>
          <Stack.Screen name="(tabs)" />
          {memberRoutes.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ presentation: MODAL_ROUTES.includes(name) ? "modal" : "card" }}
            />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={stage === "signedOut" || stage === "loading"}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "onboarding"}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name={OPEN_TO_ALL} options={{ presentation: "card" }} />
      </Stack>
      <RefusalToasts />
      <HabitKeeper />
      <WarmUp />
    </KitProvider>
  );
}
