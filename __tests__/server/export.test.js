import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { CATEGORY } from "../../constants/categories.js";
import { startStandIn } from "../../test/standIn.js";
import { sumOf } from "../../utils/collections.js";
import { toHundredths } from "../../utils/money.js";
import { RECORD_TYPES } from "../../utils/records/index.js";

let standIn;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.close());

async function download(member, query = "") {
  const headers = { authorization: `Bearer ${member.token}` };
  return Buffer.from(
    await (await fetch(`${standIn.apiUrl}/export${query}`, { headers })).arrayBuffer(),
  );
}

function tableIn(bytes) {
  return Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
}

async function totalsOf(member) {
  const amounts = (await member.list("transactions")).map(({ amount }) => toHundredths(amount));
  return [amounts.length, sumOf(amounts), sumOf(amounts.filter((amount) => amount < 0))];
}

test("a transaction is one line with names, decimals and its text intact", async () => {
  const member = await standIn.onboard({ currency: "EUR" });
  const entry = {
    amount: -12.5,
    date: "2026-03-04",
    merchant: 'Café "Süd", Köln',
    note: "two\nlines",
  };
  await member.call("POST", "/transactions", { ...entry, categoryId: CATEGORY.Dining });
  const bytes = await download(member);
  expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(tableIn(bytes)).toMatchObject([
    { ...entry, amount: "-12.5", category: "Dining", currency: "EUR" },
  ]);
});

test.each(["=1+2", "+1", "-1+2", "@SUM(A1)", "=A1\nsecond line"])(
  "the note %j stays text",
  async (note) => {
    const member = await standIn.onboard();
    await member.call("POST", "/transactions", {
      amount: -5,
      date: "2026-03-04",
      merchant: "Shop",
      note,
    });
    expect(tableIn(await download(member))[0].note).toBe(`'${note}`);
  },
);

test("every record type is in the zip, and an unknown one is refused", async () => {
  const member = await standIn.onboard();
  const files = unzipSync(await download(member, "?type=all"));
  expect(Object.keys(files)).toEqual(Object.keys(RECORD_TYPES).map((type) => `${type}.csv`));
  expect(tableIn(strFromU8(files["budget-plans.csv"]))).toMatchObject([{ incomeEstimate: "4000" }]);
  expect(await member.attempt("GET", "/export?type=secrets")).toMatchObject({
    status: 422,
    body: { field: "type" },
  });
});

test("exported transactions import back to the same totals", async () => {
  const member = await standIn.onboard();
  await member.call("POST", "/sample-bank", {});
  await member.call("POST", "/transactions", { amount: -5, date: "2026-03-04", merchant: "=Shop" });

  const file = await download(member);
  const other = await standIn.onboard();
  async function importInNewAccount(query) {
    const account = await other.call("POST", "/linked-accounts", {
      name: "Moved",
      type: "checking",
    });
    return other.attempt("POST", `/linked-accounts/${account.id}/statements?${query}`, file);
  }
  const { body: question } = await importInNewAccount("");
  for (const statementAccount of question.choices) {
    await importInNewAccount(new URLSearchParams({ statementAccount }));
  }
  expect(await totalsOf(other)).toEqual(await totalsOf(member));
  expect((await other.list("transactions")).map((row) => row.descriptor)).toContain("=Shop");
});

test("a member's 121st export in an hour is refused, and another member's is not", async () => {
  const [member, other] = [await standIn.onboard(), await standIn.onboard()];
  for (let count = 0; count < 120; count += 1) await download(member);
  expect(await member.attempt("GET", "/export")).toMatchObject({ status: 429 });
  expect(await other.attempt("GET", "/export")).toMatchObject({ status: 200 });
});
