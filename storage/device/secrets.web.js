// A browser has no keychain. The nearest thing is a key that scripts can use but never read, kept
// in IndexedDB, which wraps each secret.
import { del, get, set } from "idb-keyval";

const WRAPPING_KEY = "habit-budget/wrapping-key";
const CIPHER = { name: "AES-GCM", length: 256 };

async function wrappingKey() {
  const stored = await get(WRAPPING_KEY);
  if (stored) return stored;
  const made = await crypto.subtle.generateKey(CIPHER, false, ["encrypt", "decrypt"]);
  await set(WRAPPING_KEY, made);
  return made;
}

export const secrets = {
  async get(key) {
    const { iv, sealed } = (await get(key)) ?? {};
    if (!sealed) return null;
    const bytes = await crypto.subtle.decrypt({ ...CIPHER, iv }, await wrappingKey(), sealed);
    return new TextDecoder().decode(bytes);
  },
  async set(key, value) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = new TextEncoder().encode(value);
    await set(key, {
      iv,
      sealed: await crypto.subtle.encrypt({ ...CIPHER, iv }, await wrappingKey(), bytes),
    });
  },
  remove: (key) => del(key),
};
