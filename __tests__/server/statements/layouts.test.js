import { readSample, sampleLines } from "../../../test/statementFiles.js";

async function amountsIn(file, options) {
  const { rows, firstFault } = await readSample(file, options);
  expect(firstFault).toBeNull();
  return rows.map(({ amount }) => amount);
}

describe("a line that moves no money", () => {
  const table = ["Date,Value date,Text,Amount", "2026-03-14,,Baker,-4.50", "2026-03-25,,Acme,90"];

  test.each([
    ["a turnover", "2026-03-31,,Turnover,90.00"],
    ["a day's balance", "2026-03-25,,End of day balance,185.50"],
    ["one side's total", "2026-03-31,,Total debits,-4.50"],
    ["a dated total", "2026-03-31,,Total,85.50"],
    ["a balance dated in the second column", "Kontostand,2026-03-31,,185.50"],
    ["figures below their labels", "Opening balance,,Debits,Closing balance\n100.00,,4.50,185.50"],
  ])("is left out: %s", async (_, line) => {
    expect(await amountsIn([...table, line])).toEqual([-450, 9000]);
  });

  test("is not the petrol station Total", async () => {
    expect(await amountsIn([...table, "2026-03-31,,TOTAL,-60.00"])).toEqual([-450, 9000, -6000]);
  });

  test.each(["Declined - no funds", "Payment failed", "Scheduled"])(
    "has the status %s",
    async (status) => {
      const rows = ["2026-03-14,Baker,-4.50,Posted", `2026-03-15,Gym,-30.00,${status}`];
      expect(await amountsIn(["Date,Name,Amount,Status", ...rows])).toEqual([-450]);
    },
  );
});

describe("of two amounts, the account's own is taken", () => {
  test.each([
    ["Date,Name,Amount (EUR),Amount (USD)", "-4.10,-4.50"],
    ["Date,Name,Amount,Currency,Amount in account currency", "-4.10,EUR,-4.50"],
    ["Date,Name,Card currency amount,Operation amount,Operation currency", "-4.50,-4.10,EUR"],
  ])("%s", async (headings, cells) => {
    expect(await amountsIn([headings, `2026-03-14,Baker,${cells}`])).toEqual([-450]);
  });

  test("a column for each currency is not money out and in", async () => {
    const { rows, skippedLines } = await readSample([
      "Date,Name,CAD$,USD$",
      "2026-03-14,Baker,,-4.50",
      "2026-03-15,Tram,-2.80,",
    ]);
    expect([rows.map(({ amount }) => amount), skippedLines.length]).toEqual([[-450], 1]);
  });
});

test.each([
  ["one amount", "Amount,Fee", ["0.00,3.00", "-100.00,2.00"]],
  ["out and in", "Money In,Money Out,Fee", [",,-3.00", ",-100.00,-2.00"]],
])("a fee with a row of its own shows that fees come on top of %s", async (_, headings, rows) => {
  const file = [`Date,Name,${headings}`, ...rows.map((cells) => `2026-03-14,Bank,${cells}`)];
  expect(await amountsIn(file)).toEqual([-300, -10200]);
});

test.each([
  ["without a minus", ["50.00", "-5.00", "-10.00"]],
  ["with one", ["-50.00", "5.00", "10.00"]],
])("small reversals do not turn a short column of debits written %s", async (_, debits) => {
  const file = ["Date,Name,Debit,Credit", ...debits.map((debit) => `2026-03-14,Shop,${debit},`)];
  expect(await amountsIn(file)).toEqual([-5000, 500, 1000]);
});

test("accounts under Bank Account are not mixed", async () => {
  const rows = ["770011112222", "770033334444"].flatMap((number) =>
    ["Baker", "Tram"].map((name) => `${number},2026-03-14,${name},-4.50`),
  );
  await expect(readSample(["Bank Account,Date,Narrative,Amount", ...rows])).rejects.toMatchObject({
    choices: ["Account ending 2222", "Account ending 4444"],
  });
});

test.each([
  ["the holder's name", "Naam,Naam tegenpartij", "A Peeters,Baker"],
  ["an account number", "Counterparty,Name", "NL00TEST0123456789,Baker"],
  ["the purpose", "Tegenrekeninghouder,Omschrijving", "Baker,Bread"],
])("the other party comes before %s", async (_, headings, cells) => {
  expect(await sampleLines([`Date,${headings},Amount`, `2026-03-14,${cells},-4.50`])).toEqual([
    "2026-03-14 -450 Baker",
  ]);
});

test("amounts headed as cents are not a hundred times too large", async () => {
  expect(await amountsIn("date,name,amount_cents\n2026-03-14,Baker,-450")).toEqual([-450]);
});

describe("a table without signs, in titled parts", () => {
  const part = (title, row) => [title, "Date,Description,Amount", row];
  const parts = [
    ...part("Deposits and other credits", "2026-03-14,Mobile cheque,80.00"),
    "Total deposits,,80.00",
    ...part("ATM & debit card withdrawals", "2026-03-15,Baker,4.50"),
  ];

  test("takes each row's direction from its title", async () => {
    expect(await amountsIn(parts)).toEqual([8000, -450]);
  });

  test("names a row under a title that gives none", async () => {
    const { firstFault } = await readSample([...parts, ...part("Other", "2026-03-16,Tram,2.00")]);
    expect(firstFault.line).toBe(10);
  });
});
