import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

const PREFIX = "habit-budget/";

/** The value is there but cannot be opened: it is damaged, or its key is gone. */
export class UnreadableValue extends Error {}

/** JSON values, compressed and then encrypted, in AsyncStorage's interface. */
export function sealedValues(keyValues, cipher) {
  return {
    /** A `loose` value takes about twice the room, and is several times quicker to write and read. */
    async seal(value, { loose = false } = {}) {
      return cipher.encrypt(deflateSync(strToU8(JSON.stringify(value)), { level: loose ? 0 : 3 }));
    },
    async read(key) {
      const sealed = await keyValues.getItem(PREFIX + key);
      if (sealed === null) return null;
      try {
        return JSON.parse(strFromU8(inflateSync(await cipher.decrypt(sealed))));
      } catch (cause) {
        throw new UnreadableValue(key, { cause });
      }
    },
    put: (key, sealed) => keyValues.setItem(PREFIX + key, sealed),
    async keys() {
      const own = (await keyValues.getAllKeys()).filter((key) => key.startsWith(PREFIX));
      return own.map((key) => key.slice(PREFIX.length));
    },
    async remove(keys) {
      if (keys.length > 0) await keyValues.multiRemove(keys.map((key) => PREFIX + key));
    },
  };
}
