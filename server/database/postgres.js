import pg from "pg";
import { SetupError } from "../errors.js";
import { PreparingClient } from "./preparingClient.js";

const CONNECTIONS = 16;
const CONNECT_TIMEOUT_MS = 8000;

// A lost connection fails the query that was on it, and the pool opens another.
function ignore() {}

export async function connectPostgres(connectionString) {
  const pool = new pg.Pool({
    connectionString,
    Client: PreparingClient,
    max: CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  try {
    // Ending this connection lets every pooled one go through the same set-up.
    (await pool.connect()).release(true);
  } catch (error) {
    await pool.end();
    throw new SetupError(`DATABASE_URL cannot be reached: ${error.message || error.code}.`);
  }
  return { pool };
}
