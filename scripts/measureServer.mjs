// Linux only. Load on one server process and a throwaway PostgreSQL, on loopback: the figures for sizing.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import http from "node:http";
import { json } from "node:stream/consumers";
import { runOnce } from "../test/databases.js";
import { statementOf } from "../test/faults/workload.js";
import { startPostgres } from "../test/postgres.js";
import { createInstallation } from "../test/serverProcess.js";
import { sumOf } from "../utils/collections.js";

const MEMBERS = 1000;
const ROWS_EACH = 100;
const CLIENTS = 32;
const SECONDS = 10;

const agent = new http.Agent({ keepAlive: true });

// Lighter than fetch, which would take a large share of the same processors.
function sync(server, member, changes) {
  const headers = { authorization: `Bearer ${member.token}`, "content-type": "application/json" };
  return new Promise((resolve, reject) => {
    http
      .request(`${server.url}/api/sync`, { method: "POST", agent, headers }, resolve)
      .on("error", reject)
      .end(JSON.stringify({ deviceId: "phone", cursor: member.cursor, changes }));
  }).then(json);
}

async function join(server) {
  const { token, call } = await server.onboard();
  const { id } = await call("POST", "/linked-accounts", { name: "Main", type: "checking" });
  await call("POST", `/linked-accounts/${id}/statements`, statementOf(ROWS_EACH));
  const { cursor, writes } = await call("POST", "/sync");
  return { token, cursor, number: 0, row: writes.find(({ type }) => type === "transactions") };
}

const MS_PER_TICK = 10;

// Processor time holds on a busy machine, where rates do not.
function processorMs(pids) {
  return sumOf(pids, (pid) => {
    const [user, system] = fs
      .readFileSync(`/proc/${pid}/stat`, "utf8")
      .split(") ")[1]
      .split(" ")
      .slice(11);
    return (Number(user) + Number(system)) * MS_PER_TICK;
  });
}

async function databasePids() {
  const { rows } = await runOnce(
    postgres.superuserUrl,
    "select pid from pg_stat_activity where pid <> pg_backend_pid() and backend_type not like 'autovacuum%'",
  );
  return rows.map(({ pid }) => pid);
}

/** Each client takes the member who has waited longest. */
async function measure(server, waiting, changesFor) {
  const times = [];
  const processes = [[server.pid], await databasePids()];
  const before = processes.map(processorMs);
  const end = performance.now() + SECONDS * 1000;
  async function client() {
    while (performance.now() < end) {
      const member = waiting.shift();
      const changes = changesFor(member);
      const start = performance.now();
      const page = await sync(server, member, changes);
      times.push(performance.now() - start);
      if (page.writes?.length !== changes.length) throw new Error(JSON.stringify(page));
      waiting.push(Object.assign(member, { cursor: page.cursor }));
    }
  }
  await Promise.all(Array.from({ length: CLIENTS }, client));
  times.sort((a, b) => a - b);
  const at = (share) => Math.round(times[Math.floor(times.length * share)]);
  const spent = (index) =>
    Number(((processorMs(processes[index]) - before[index]) / times.length).toFixed(2));
  return {
    "a second": Math.round(times.length / SECONDS),
    "median ms": at(0.5),
    "p99 ms": at(0.99),
    "server CPU ms": spent(0),
    "database CPU ms": spent(1),
  };
}

function oneEdit(member) {
  const { type, id } = member.row;
  return [{ number: ++member.number, type, id, action: "edit", fields: { note: randomUUID() } }];
}

const postgres = await startPostgres();
const installation = await createInstallation(postgres.superuserUrl);
try {
  const server = await installation.start();
  const members = [];
  while (members.length < MEMBERS) {
    members.push(...(await Promise.all(Array.from({ length: 8 }, () => join(server)))));
  }
  const { rows } = await runOnce(
    installation.env.DATABASE_URL,
    `select pg_total_relation_size('records') / ${MEMBERS * ROWS_EACH} as bytes`,
  );
  console.log(`${MEMBERS} members. ${rows[0].bytes} bytes a transaction, with indexes.`);
  // A first round opens every connection and warms the compiler.
  await Promise.all(members.map((member) => sync(server, member, [])));
  console.table({
    "Idle sync": await measure(server, members, () => []),
    "Sync of one edit": await measure(server, members, oneEdit),
  });
} finally {
  agent.destroy();
  await installation.remove().finally(postgres.stop);
}
