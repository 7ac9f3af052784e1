import { randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import { SetupError } from "../errors.js";
import { flushToDisk } from "../files.js";
import { dumpOf } from "./dump.js";
import { loadDump } from "./loadDump.js";

async function* asText(lines) {
  for await (const line of lines) yield `${JSON.stringify(line)}\n`;
}

async function* linesIn(file) {
  const unzipped = createGunzip({ chunkSize: 2 ** 20 }).setEncoding("utf8");
  // A failure of either stream also ends the loop below, which reports it.
  pipeline(createReadStream(file), unzipped).catch(() => {});
  let unfinished = "";
  try {
    for await (const text of unzipped) {
      const lines = (unfinished + text).split("\n");
      unfinished = lines.pop();
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    throw new SetupError(`${file} is not a whole backup (${error.message}). Nothing was restored.`);
  }
}

/** The file appears only once it is whole and on the disk. */
export async function backUp(database, file) {
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const draft = `${file}.partial`;
  try {
    const output = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(dumpOf(database), asText, createGzip({ level: 1 }), output);
    await fs.rename(draft, file);
    await flushToDisk(path.dirname(file));
  } finally {
    await fs.rm(draft, { force: true });
  }
}

// Phones have seen changes that the backup lacks, and a session may have been ended since.
async function startNewEpoch(db) {
  await db.updateTable("installation").set({ epoch: randomUUID() }).execute();
  await db.deleteFrom("sessions").execute();
  await db.deleteFrom("codes").execute();
}

/** Returns the number of members. */
export function restore(database, file, keyFile) {
  return loadDump(database, linesIn(file), { keyFile, finish: startNewEpoch });
}
