import { SetupError } from "../errors.js";
import { poolOf } from "./pool.js";

const CONNECTIONS = 16;
const CONNECT_TIMEOUT_MS = 8000;

// A lost connection fails the query that was on it, and the pool opens another.
function ignore() {}

export async function connectPostgres(connectionString) {
  const pool = poolOf({
    connectionString,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  try {
    (await pool.connect()).release();
  } catch (error) {
    await pool.end();
    throw new SetupError(`DATABASE_URL cannot be reached: ${error.message || error.code}.`);
  }
  return { pool };
}
