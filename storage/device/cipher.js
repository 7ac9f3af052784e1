import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";
import { secrets } from "./secrets";

const CACHE_KEY = "cache-key";
// The 12 bytes of the IV, in base64.
const IV_CHARACTERS = 16;

async function cacheKey() {
  const stored = await secrets.get(CACHE_KEY);
  if (stored) return AESEncryptionKey.import(stored, "hex");
  const made = await AESEncryptionKey.generate();
  await secrets.set(CACHE_KEY, await made.encoded("hex"));
  return made;
}

// On Android `fromCombined` refuses base64, whatever its documentation says.
function sealedData(text) {
  return AESSealedData.fromParts(text.slice(0, IV_CHARACTERS), text.slice(IV_CHARACTERS));
}

/** AES-256-GCM between bytes and base64 text, under a key that only this phone has. */
export async function openCipher() {
  const key = await cacheKey();
  return {
    encrypt: async (bytes) => (await aesEncryptAsync(bytes, key)).combined("base64"),
    decrypt: (sealed) => aesDecryptAsync(sealedData(sealed), key),
  };
}
