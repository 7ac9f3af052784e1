import { inflateRawSync } from "node:zlib";
import { selectStage, selectSyncStatus } from "../../../storage/selectors.js";
import { blankDisk, signedInPhone, storedSize } from "../../../test/phone.js";
import { startStandIn } from "../../../test/standIn.js";
import { monthOf, monthsEndingWith } from "../../../utils/calendar.js";
import { HOUR_MS } from "../../../utils/durations.js";
import { monthsOf } from "../../../utils/records/book.js";

const NOW = "2026-06-15T12:00:00Z";
const MONTHS = monthsEndingWith(monthOf(NOW), 40);
const ROWS_PER_MONTH = 30;
const ALL_ROWS = MONTHS.length * ROWS_PER_MONTH;
const LUNCH = { amount: -1250, date: `${MONTHS.at(-1)}-01`, merchant: "Elm Diner" };

let standIn, member;
beforeAll(async () => {
  standIn = await startStandIn();
  standIn.clock.set(NOW);
  member = await standIn.onboard();
  const account = await member.call("POST", "/linked-accounts", {
    name: "Everyday",
    type: "checking",
  });
  const lines = MONTHS.flatMap((month) =>
    Array.from(
      { length: ROWS_PER_MONTH },
      (_, index) => `${month}-01,Quokka Market,-${index + 1}.00`,
    ),
  );
  const file = Buffer.from(["Date,Description,Amount", ...lines].join("\n"));
  await member.call("POST", `/linked-accounts/${account.id}/statements`, file);
});
afterAll(() => standIn.close());
afterEach(() => standIn.switches.reset());

async function savedPhone(options) {
  standIn.clock.advance(HOUR_MS);
  const phone = await signedInPhone(standIn, member.email, { now: standIn.clock.now, ...options });
  await phone.save();
  return phone;
}

function shelfKeys(disk) {
  return [...disk.values.keys()].filter((key) => key.includes("shelf/"));
}

test("a cold start has the recent months at once, and then the rest", async () => {
  const phone = await savedPhone();
  const restarted = await phone.restart();
  expect(monthsOf(restarted.book(), "transactions")).toHaveLength(15);
  await restarted.loaded;
  expect(restarted.book()).toEqual(phone.book());
});

test("nothing readable is stored, in the cache or in the queue", async () => {
  const phone = await savedPhone();
  phone.create("transactions", { ...LUNCH, note: "a surprise party" });
  await phone.save();
  expect(phone.disk.values.size).toBeGreaterThan(MONTHS.length);
  for (const [key, value] of phone.disk.values) {
    const bytes = Buffer.from(value, "base64");
    expect(`${key}${value}${bytes}`).not.toMatch(
      /quokka|elm diner|surprise|example\.test|\d{4}-\d\d-01/i,
    );
    expect(() => JSON.parse(inflateRawSync(bytes))).toThrow();
  }
});

test("an edit rewrites only its own month", async () => {
  const phone = await savedPhone();
  const before = shelfKeys(phone.disk);
  phone.edit("transactions", phone.records("transactions").at(-1).id, { note: "checked" });
  await phone.sync();
  await phone.save();
  expect(shelfKeys(phone.disk).filter((key) => !before.includes(key))).toHaveLength(1);
  expect(shelfKeys(phone.disk)).toHaveLength(before.length);
});

test.each([
  ["an old month", (disk) => shelfKeys(disk).at(-1)],
  ["an undated shelf", (disk) => shelfKeys(disk)[0]],
  ["the index", () => "habit-budget/cache"],
])("damage to %s is fetched again, and the queue is kept", async (name, keyIn) => {
  const phone = await savedPhone();
  const { id } = phone.records("transactions")[0];
  phone.edit("transactions", id, { note: name });
  await phone.save();
  phone.disk.values.set(keyIn(phone.disk), "damaged");

  const restarted = await phone.restart();
  await restarted.sync();
  expect(restarted.records("transactions")).toHaveLength(ALL_ROWS);
  expect(selectStage(restarted.state())).toBe("ready");
  expect((await member.call("GET", `/transactions/${id}`)).note).toBe(name);
});

test.each([
  ["the cache's own limit", (size) => ({ cacheRoom: size * 0.7 })],
  [
    "a nearly full disk",
    (size) => ({ cacheRoom: size * 1.2, disk: blankDisk({ capacity: size * 0.8 }) }),
  ],
])("past %s the oldest months leave, and return when asked for", async (_, optionsFor) => {
  const whole = await savedPhone();
  const restarted = await (await savedPhone(optionsFor(storedSize(whole.disk)))).restart();
  await restarted.sync();
  const held = monthsOf(restarted.book(), "transactions");
  expect(held.length).toBeLessThan(MONTHS.length);
  expect(restarted.records("transactions")).toHaveLength(held.length * ROWS_PER_MONTH);
  expect(selectSyncStatus(restarted.state()).storageFull).toBe(false);

  await restarted.loadWholeHistory();
  expect(restarted.records("transactions")).toEqual(whole.records("transactions"));
});

test("a full disk is reported, and the edit is still sent", async () => {
  const phone = await savedPhone();
  phone.disk.capacity = 0;
  const { id } = phone.records("transactions")[0];
  phone.edit("transactions", id, { note: "no room" });
  await phone.sync();
  await phone.save();
  expect(selectSyncStatus(phone.state()).storageFull).toBe(true);
  expect((await member.call("GET", `/transactions/${id}`)).note).toBe("no room");

  phone.disk.capacity = Infinity;
  await phone.save();
  expect(selectSyncStatus(phone.state()).storageFull).toBe(false);
});

test("signing out leaves no record and no token", async () => {
  const phone = await savedPhone();
  await phone.signOut();
  const restarted = await phone.restart();
  expect([restarted.book(), restarted.state().member.userId]).toEqual([{}, null]);
  expect([shelfKeys(phone.disk), [...phone.disk.secrets.keys()]]).toEqual([[], ["cache-key"]]);
});
