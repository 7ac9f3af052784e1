// Members who sync and import until the server goes away, and the check of what they were told.
import { randomUUID } from "node:crypto";
import { groupBy } from "../../utils/collections.js";

const CHANGES_PER_SYNC = 5;
// Several slices on the embedded database.
const ROWS_PER_IMPORT = 1600;

export function statementOf(rows, merchant = "CORNER SHOP") {
  const line = (_, index) =>
    `2024-03-${String(1 + (index % 28)).padStart(2, "0")},${merchant},-${index + 1}.25`;
  return Buffer.from(["Date,Description,Amount", ...Array.from({ length: rows }, line)].join("\n"));
}

function newPurchase(number) {
  const fields = { amount: -100, date: "2024-03-04", merchant: "Kiosk" };
  return { number, type: "transactions", id: randomUUID(), action: "create", fields };
}

async function keepSyncing({ call }, told) {
  for (let number = 1; ; number += CHANGES_PER_SYNC) {
    const changes = Array.from({ length: CHANGES_PER_SYNC }, (_, at) => newPurchase(number + at));
    told.unanswered = changes;
    await call("POST", "/sync", { deviceId: "phone", cursor: told.cursor, changes }).then(
      (page) => {
        told.cursor = page.cursor;
      },
    );
    told.synced.push(...changes.map(({ id }) => id));
  }
}

async function keepImporting({ call }, told) {
  for (;;) {
    const { id } = await call("POST", "/linked-accounts", { name: "Everyday", type: "checking" });
    await call("POST", `/linked-accounts/${id}/statements`, statementOf(ROWS_PER_IMPORT));
    told.imported.push(id);
  }
}

/** `stopped` resolves once both members have met a failure. */
export async function startWorkload(server) {
  const [syncer, importer] = [await server.onboard(), await server.onboard()];
  const told = { synced: [], imported: [], unanswered: [], cursor: null };
  const stopped = Promise.allSettled([keepSyncing(syncer, told), keepImporting(importer, told)]);
  return { tokens: { syncer: syncer.token, importer: importer.token }, told, stopped };
}

/** What is wrong, after the syncing member has sent their unanswered request again. */
export async function faultsAfter({ tokens, told }, server) {
  const [syncer, importer] = [server.withToken(tokens.syncer), server.withToken(tokens.importer)];
  const { cursor, unanswered: changes } = told;
  const { reset } = await syncer.call("POST", "/sync", { deviceId: "phone", cursor, changes });
  const expected = new Set([...told.synced, ...changes.map(({ id }) => id)]);
  const synced = await syncer.list("transactions");
  const byAccount = groupBy(await importer.list("transactions"), (row) => row.accountId);
  const imports = await importer.list("imports");
  return [
    reset && "the cursor was no longer honoured",
    (synced.length !== expected.size || synced.some(({ id }) => !expected.has(id))) &&
      `${synced.length} synced rows instead of ${expected.size}`,
    ...told.imported.map((id) => !byAccount.has(id) && "an acknowledged import is gone"),
    ...[...byAccount.values()].map(
      ({ length }) => length !== ROWS_PER_IMPORT && `an import of only ${length} rows`,
    ),
    imports.length !== byAccount.size && `${imports.length} imports for ${byAccount.size} accounts`,
  ].filter(Boolean);
}
