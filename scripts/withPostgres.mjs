// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "../test/postgres.js";

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(command, args, { env, stdio: "inherit" });
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => child.kill(signal));
  const [status] = await once(child, "exit");
  process.exitCode = status ?? 1;
} finally {
  await postgres.stop();
}
