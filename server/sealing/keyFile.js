// The key file holds one master key a line, newest first. Older ones open older backups.
import { randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { SetupError } from "../errors.js";
import { flushToDisk } from "../files.js";
import { KEY_BYTES } from "./keys.js";

/** The keys in the file, or none when there is no file. */
export async function readMasterKeys(file) {
  let text;
  try {
    text = await fs.readFile(file, "utf8");
  } catch (error) {
    if (error.code === "ENOENT") return [];
    throw new SetupError(`The master key at ${file} cannot be read (${error.code}).`);
  }
  const keys = text
    .trim()
    .split(/\s+/)
    .map((line) => Buffer.from(line, "base64"));
  if (keys.some((key) => key.length !== KEY_BYTES)) {
    throw new SetupError(`${file} is not a master key. Set KEY_FILE to the right file.`);
  }
  return keys;
}

/** Puts a new key first in the file, and returns it once it is safely on disk. */
export async function addMasterKey(file) {
  const keys = [randomBytes(KEY_BYTES), ...(await readMasterKeys(file))];
  const draft = `${file}.${randomUUID()}`;
  await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  const text = keys.map((key) => `${key.toString("base64")}\n`).join("");
  await fs.writeFile(draft, text, { mode: 0o600, flush: true });
  await fs.rename(draft, file);
  await flushToDisk(path.dirname(file));
  return keys[0];
}
