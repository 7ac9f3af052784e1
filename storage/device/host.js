import Constants from "expo-constants";
import { AppState, Platform } from "react-native";

const DEVELOPMENT_PORT = 3000;

export function serverAddress() {
  const configured = process.env.EXPO_PUBLIC_API_URL?.replace(/\/(api\/?)?$/, "");
  if (__DEV__) {
    const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
    return configured ?? `http://${host}:${DEVELOPMENT_PORT}`;
  }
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
