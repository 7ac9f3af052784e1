import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { openCipher } from "./cipher";
import { clearHandedOffFiles } from "./handOff";
import { claimStorage, deviceName, serverAddress } from "./host";
import { secrets } from "./secrets";

export { watchForeground } from "./host";

/** What the store needs from the platform. After `onDisplaced`, it writes nothing more. */
export async function claimDevice(onDisplaced) {
  let displaced = false;
  await claimStorage(() => {
    displaced = true;
    onDisplaced();
  });
  clearHandedOffFiles();
  return {
    keyValues: {
      getItem: (key) => AsyncStorage.getItem(key),
      getAllKeys: () => AsyncStorage.getAllKeys(),
      setItem: async (key, value) => displaced || AsyncStorage.setItem(key, value),
      multiRemove: async (keys) => displaced || AsyncStorage.multiRemove(keys),
    },
    openCipher,
    clearExports: clearHandedOffFiles,
    secrets,
    newId: randomUUID,
    now: () => Date.now(),
    name: deviceName(),
    server: { baseUrl: `${serverAddress()}/api` },
  };
}
