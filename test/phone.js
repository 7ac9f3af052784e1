// The app's real store, cache and sync loop in plain Node, on storage that lives in memory.
import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { connect } from "../api/connection.js";
import { createRecord, editRecord, removeRecord } from "../storage/edits.js";
import { selectBook } from "../storage/selectors.js";
import { recordsOf } from "../utils/records/book.js";

const IV_BYTES = 12;
const TAG_BYTES = 16;

// The same layout as expo-crypto's combined form: IV, ciphertext, tag.
function cipherFor(key) {
  return {
    async encrypt(bytes) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv("aes-256-gcm", key, iv);
      return Buffer.concat([
        iv,
        cipher.update(bytes),
        cipher.final(),
        cipher.getAuthTag(),
      ]).toString("base64");
    },
    async decrypt(text) {
      const sealed = Buffer.from(text, "base64");
      const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, IV_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]);
    },
  };
}

/** What survives a restart. `capacity` is in characters. */
export function blankDisk({ values = [], secrets = [], capacity = Infinity } = {}) {
  return { values: new Map(values), secrets: new Map(secrets), capacity };
}

export function storedSize(disk) {
  return [...disk.values.values()].reduce((sum, value) => sum + value.length, 0);
}

function deviceOn(disk) {
  if (!disk.secrets.has("cache-key"))
    disk.secrets.set("cache-key", randomBytes(32).toString("hex"));
  return {
    keyValues: {
      getItem: async (key) => disk.values.get(key) ?? null,
      getAllKeys: async () => [...disk.values.keys()],
      multiRemove: async (keys) => keys.forEach((key) => disk.values.delete(key)),
      async setItem(key, value) {
        const growth = value.length - (disk.values.get(key)?.length ?? 0);
        if (disk.capacity < Infinity && storedSize(disk) + growth > disk.capacity)
          throw new Error("disk full");
        disk.values.set(key, value);
      },
    },
    openCipher: async () => cipherFor(Buffer.from(disk.secrets.get("cache-key"), "hex")),
    secrets: {
      get: async (key) => disk.secrets.get(key) ?? null,
      set: async (key, value) => disk.secrets.set(key, value),
      remove: async (key) => disk.secrets.delete(key),
    },
    newId: randomUUID,
    now: () => Date.now(),
    name: "Test phone",
  };
}

/** Syncs only when asked to. `server` takes `baseUrl`, and an axios `adapter` or `timeout`. */
export async function startPhone(server, { disk = blankDisk(), ...overrides } = {}) {
  const connection = await connect({ ...deviceOn(disk), server, ...overrides });
  const { dispatch, getState } = connection.store;
  const book = () => selectBook(getState());
  return {
    ...connection,
    disk,
    book,
    state: getState,
    records: (type) => recordsOf(book(), type),
    create: (...args) => dispatch(createRecord(...args)),
    edit: (...args) => dispatch(editRecord(...args)),
    remove: (...args) => dispatch(removeRecord(...args)),
    /** Starts again from a copy of the disk as it is now, like an app that was killed. */
    restart: () => startPhone(server, { ...overrides, disk: blankDisk(disk) }),
    save: () => Promise.all([connection.saveQueue(), connection.saveCache()]),
  };
}

/** A phone signed in to the stand-in, with its first sync done. */
export async function signedInPhone(standIn, email, { adapter, timeout, ...options } = {}) {
  const phone = await startPhone({ baseUrl: standIn.apiUrl, adapter, timeout }, options);
  await phone.requestCode(email);
  await phone.signIn(email, standIn.code);
  return phone;
}
