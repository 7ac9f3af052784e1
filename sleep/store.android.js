import { isRunningInExpoGo } from "expo";
import { healthConnectStore } from "./healthConnect.js";

// Expo Go lacks the native module, and loading the library there throws.
export async function openHealthStore() {
  return isRunningInExpoGo() ? null : healthConnectStore(require("react-native-health-connect"));
}
