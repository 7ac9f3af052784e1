import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { localNudgeSender, phoneNudgeSender } from "./senders.js";

// Loading the library can crash Expo Go on Android.
export const nudgeSender =
  Platform.OS === "android" && isRunningInExpoGo()
    ? localNudgeSender()
    : phoneNudgeSender(require("expo-notifications"));
