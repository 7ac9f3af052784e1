import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { secrets } from "./secrets";

const CACHE_KEY = "cache-key";

async function cacheKey() {
  const stored = await secrets.get(CACHE_KEY);
  if (stored) return AESEncryptionKey.import(stored, "hex");
  const made = await AESEncryptionKey.generate();
  await secrets.set(CACHE_KEY, await made.encoded("hex"));
  return made;
}

/** AES-256-GCM between bytes and base64 text, under a key that only this phone has. */
export async function openCipher() {
  const key = await cacheKey();
  return {
    encrypt: async (bytes) => (await aesEncryptAsync(bytes, key)).combined("base64"),
    decrypt: (sealed) => aesDecryptAsync(AESSealedData.fromCombined(sealed), key),
  };
}
