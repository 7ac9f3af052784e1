import { selectionAsync } from "expo-haptics";

/** A light tick. Phones without a motor, or with haptics turned off, stay still. */
export function hapticTick() {
  selectionAsync().catch(() => {});
}
