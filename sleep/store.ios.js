import { isRunningInExpoGo } from "expo";
import { healthKitStore } from "./healthKit.js";

// Expo Go lacks the native module, and loading the library there throws.
export async function openHealthStore() {
  return isRunningInExpoGo() ? null : healthKitStore(require("@kingstinct/react-native-healthkit"));
}
