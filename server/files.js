import fs from "node:fs/promises";

/** Waits until a file, or a folder's list of names, is on the disk itself. */
export async function flushToDisk(location) {
  const isFolder = (await fs.stat(location)).isDirectory();
  // Windows cannot flush a folder.
  if (isFolder && process.platform === "win32") return;
  const handle = await fs.open(location, isFolder ? "r" : "r+");
  await handle.sync().finally(() => handle.close());
}
