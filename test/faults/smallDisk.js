// A small file system that a test can really fill. It is mounted in a private namespace, so the rest
// of the machine never sees it, and it is gone when the shell that holds it ends.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

const NAMESPACE = ["--user", "--map-root-user", "--mount"];
const MOUNT = ["mount", "-t", "tmpfs", "-o", "size=256m", "tmpfs"];

/** It takes Linux, with user namespaces allowed. */
export function canMountDisk(user = {}) {
  return spawnSync("unshare", [...NAMESPACE, ...MOUNT, os.tmpdir()], user).status === 0;
}

/** Only `user`, a `{ uid, gid }`, can write in its `folder`. */
export async function mountDisk(user = {}) {
  const place = await fs.mkdtemp(path.join(os.tmpdir(), "budget-disk-"));
  await fs.chmod(place, 0o755);
  const shell = spawn("unshare", [...NAMESPACE, "sh"], { ...user, env: { ...process.env, place } });
  const statuses = createInterface(shell.stdout)[Symbol.asyncIterator]();
  async function run(command) {
    shell.stdin.write(`${command}; echo $?\n`);
    if ((await statuses.next()).value !== "0") throw new Error(`This failed: ${command}`);
  }
  await run(`${MOUNT.join(" ")} "$place" && cd "$place"`);
  return {
    folder: `/proc/${shell.pid}/root${place}`,
    fill: (bytesLeft) => run(`! cat /dev/zero > ballast && truncate -s -${bytesLeft} ballast`),
    makeRoom: () => run("rm ballast"),
    async remove() {
      shell.stdin.end();
      await once(shell, "exit");
      await fs.rmdir(place);
    },
  };
}
