// A PostgreSQL server of the tests' own, on loopback, that is gone once it is stopped.
import { execFile, execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { runOnce } from "./databases.js";
import { freePort } from "./freePort.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

function programPath(name) {
  if (!fs.existsSync(DEBIAN_VERSIONS)) return name;
  const newest = Math.max(...fs.readdirSync(DEBIAN_VERSIONS).map(Number));
  return path.join(DEBIAN_VERSIONS, String(newest), "bin", name);
}

/** PostgreSQL refuses to run as root. */
export function plainUser() {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: idOf("-u"), gid: idOf("-g") };
}

/** Its data goes under `folder`. `url` is for a role that may create databases and is no superuser. */
export async function startPostgres(folder) {
  const home = fs.mkdtempSync(path.join(os.tmpdir(), "budget-postgres-"));
  const user = plainUser();
  const password = randomUUID();
  fs.writeFileSync(path.join(home, "password"), password);
  if (user.uid) fs.chownSync(home, user.uid, user.gid);
  const data = path.join(folder ?? home, "data");
  const run = (name, ...args) =>
    promisify(execFile)(programPath(name), ["-D", data, ...args], { cwd: home, ...user });
  const port = await freePort();
  const options = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=`;
  const start = () => run("pg_ctl", "start", "-l", "log", "-o", options);
  /** No shutdown: the next start has to recover. */
  const crash = () => run("pg_ctl", "stop", "-m", "immediate");
  const urlFor = (role) => `postgres://${role}:${password}@127.0.0.1:${port}/postgres`;

  await run("initdb", "-U", "postgres", "-A", "scram-sha-256", "--pwfile=password", "--no-sync");
  await start();
  await runOnce(urlFor("postgres"), `create role tester login createdb password '${password}'`);
  return {
    url: urlFor("tester"),
    superuserUrl: urlFor("postgres"),
    start,
    crash,
    stop: () => crash().finally(() => fs.rmSync(home, { recursive: true, force: true })),
  };
}
