import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  randomBytes,
} from "node:crypto";
import { v4 as uuidFromBytes } from "uuid";

export const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;
const IVS_PER_DRAW = 512;

let unusedRandom = Buffer.alloc(0);

function freshIv() {
  if (unusedRandom.length === 0) unusedRandom = randomBytes(IV_BYTES * IVS_PER_DRAW);
  const iv = unusedRandom.subarray(0, IV_BYTES);
  unusedRandom = unusedRandom.subarray(IV_BYTES);
  return iv;
}

/** AES-256-GCM. A sealed value opens only under the same key and the same `place`. */
export function cipherOf(keyBytes) {
  const key = createSecretKey(keyBytes);
  return {
    seal(place, plain) {
      const iv = freshIv();
      const cipher = createCipheriv("aes-256-gcm", key, iv).setAAD(Buffer.from(place));
      return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(place, sealed) {
      const decipher = createDecipheriv("aes-256-gcm", key, sealed.subarray(0, IV_BYTES), {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
      const plain = decipher.update(sealed.subarray(IV_BYTES, -TAG_BYTES));
      decipher.final();
      return plain;
    },
  };
}

/** A UUID that stands for a text, and tells nothing of it to anyone without the key. */
export function keyedIdsOf(keyBytes) {
  const key = createSecretKey(keyBytes);
  return (text) => uuidFromBytes({ random: createHmac("sha256", key).update(text).digest() });
}

export function newMemberSecret() {
  return randomBytes(2 * KEY_BYTES);
}

/** Seals JSON values for one member. Each is bound to the member and to its `place`. */
export function memberKeysOf(userId, secret) {
  const { seal, open } = cipherOf(secret.subarray(0, KEY_BYTES));
  return {
    seal: (place, value) => seal(`${userId}/${place}`, JSON.stringify(value)),
    open: (place, sealed) => JSON.parse(open(`${userId}/${place}`, sealed)),
    keyedId: keyedIdsOf(secret.subarray(KEY_BYTES)),
  };
}
