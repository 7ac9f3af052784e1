// Saves a small member as this release stores them, in test/saved/server/VERSION. A test opens
// every example there, so run this after a migration and keep the older ones.
import fs from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { storedVersion } from "../server/database/migrate.js";
import { backUp } from "../server/operations/backups.js";
import { statementOf } from "../test/faults/workload.js";
import { startStandIn } from "../test/standIn.js";
import { RECORD_TYPES } from "../utils/records/index.js";

const SAVED_AT = "2024-04-10T12:00:00.000Z";

async function fill({ call, list }) {
  const pets = await call("POST", "/categories", { name: "Pets" });
  const account = await call("POST", "/linked-accounts", { name: "Everyday", type: "checking" });
  await call("POST", `/linked-accounts/${account.id}/statements`, statementOf(3));
  const [imported] = await list("transactions");
  await call("PATCH", `/transactions/${imported.id}`, { categoryId: pets.id, note: "Crème 🐈" });
  const mistake = await call("POST", "/transactions", {
    amount: -9,
    date: "2024-04-02",
    merchant: "Kiosk",
  });
  await call("DELETE", `/transactions/${mistake.id}`);
  await call("POST", "/merchant-rules", { merchant: "Vet", categoryId: pets.id });
  await call("POST", "/bills", { merchant: "Rent", amount: 900, dueDate: "2024-04-28" });
}

const server = await startStandIn({ now: () => Date.parse(SAVED_AT) });
const { database, settings } = server.app;
const folder = fileURLToPath(
  new URL(`../test/saved/server/${await storedVersion(database.db)}`, import.meta.url),
);
const member = await server.onboard({ email: "example@example.test", currency: "EUR" });
await fill(member);

const records = {};
for (const type of Object.keys(RECORD_TYPES)) {
  records[type] = (await member.list(type)).filter(({ userId }) => userId);
}
await fs.rm(folder, { recursive: true, force: true });
await fs.mkdir(folder, { recursive: true });
await backUp(database, `${folder}/backup.gz`);
await fs.copyFile(settings.keyFile, `${folder}/example-key.txt`);
const contents = {
  savedAt: SAVED_AT,
  email: member.email,
  statement: String(statementOf(3)),
  records,
};
await fs.writeFile(`${folder}/contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
await server.close();
console.log(`Saved ${folder}`);
