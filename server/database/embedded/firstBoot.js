import { once } from "node:events";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { Worker } from "node:worker_threads";
import { flushToDisk } from "../../files.js";

/** Builds the database beside its place and renames it in, so a kill never leaves half of one. */
export async function createIfMissing(folder) {
  if (existsSync(folder)) return;
  const draft = `${folder}.draft`;
  await fs.rm(draft, { recursive: true, force: true });
  // Creating takes twice the memory of running, and a worker gives it back.
  const script = new URL("firstBoot.worker.js", import.meta.url);
  await once(new Worker(script, { workerData: { folder: draft }, execArgv: [] }), "exit");
  const names = [".", ...(await fs.readdir(draft, { recursive: true }))];
  const flushSome = async () => {
    while (names.length > 0) await flushToDisk(path.join(draft, names.pop()));
  };
  await Promise.all(Array.from({ length: 8 }, flushSome));
  await fs.rename(draft, folder);
  await flushToDisk(path.dirname(folder));
}
