import Constants from "expo-constants";
import { AppState, Platform, TurboModuleRegistry } from "react-native";

const DEVELOPMENT_PORT = 3000;

// Expo Go names the developer's machine. A build of one's own knows it from where its code came.
function developmentHost() {
  const address =
    Constants.expoConfig?.hostUri ??
    TurboModuleRegistry.get("SourceCode")?.getConstants().scriptURL;
  return address?.match(/^(?:https?:\/\/)?([\w.-]+):\d/)?.[1] ?? "localhost";
}

export function serverAddress() {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/(api\/?)?$/, "");
  if (__DEV__) return configured ?? `http://${developmentHost()}:${DEVELOPMENT_PORT}`;
  if (!configured?.startsWith("https://")) {
    throw new Error(
      "This build has no server. Build it with EXPO_PUBLIC_API_URL set to an https address.",
    );
  }
  return configured;
}

export function deviceName() {
  if (Platform.OS === "ios") return Platform.isPad ? "iPad" : "iPhone";
  return Platform.constants.Model ?? "Android phone";
}

/** Calls back with whether the app is in front. Returns a function that stops it. */
export function watchForeground(onChange) {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
}

/** A phone runs one copy of the app, so its storage is always this copy's. */
export async function claimStorage() {}
