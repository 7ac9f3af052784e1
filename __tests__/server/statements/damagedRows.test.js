import { camtFile, readSample, sampleLines } from "../../../test/statementFiles.js";

const faultOf = async (file) => (await readSample(file)).firstFault;

test("an unreadable amount beside a zero is named, not dropped", async () => {
  const file = [
    "Date,Payee,Debit,Credit",
    "2026-03-14,Baker,4.50,0.00",
    "2026-03-15,Tram,#VALUE!,0.00",
    "2026-03-16,Notice,0.00,0.00",
  ];
  expect((await readSample(file)).skippedLines).toEqual([
    { line: 3, reason: '"#VALUE!" cannot be read as its amount.' },
  ]);
});

describe("an unquoted comma before an empty last cell", () => {
  test("does not move a purchase to the money in", async () => {
    const file = [
      "Date,Name,Debit,Credit",
      "2026-03-14,Baker,4.50,",
      "2026-03-15,Elm, Inc,50.00,",
      "2026-03-16,Acme,,90.00",
    ];
    expect(await sampleLines(file)).toContain("2026-03-15 -5000 Elm, Inc");
  });

  test.each([
    ["with headings", ["Date,Name,Amount,Memo"], "Line 3"],
    ["without", [], "Line 2"],
  ])("is refused in an amount %s", async (_, headings, line) => {
    const rows = [
      "2026-03-14,Baker,-4.50,",
      "2026-03-15,Rent,-1,200.00,",
      "2026-03-16,Tram,-2.80,",
    ];
    await expect(readSample([...headings, ...rows])).rejects.toThrow(
      `${line} seems to have its amount`,
    );
  });
});

test("decimal commas in a file of commas are refused without headings too", async () => {
  const reading = readSample(["14.03.2026,Baker,-4,50", "25.03.2026,Acme,2450,00"]);
  await expect(reading).rejects.toThrow('"-4,50" stands in two cells');
});

describe("a file that breaks off in an amount", () => {
  const reason = expect.stringContaining("ends in the middle");

  test("is named in a table, unless the rows above are as short", async () => {
    const file = (memo) => ["Date,Amount,Memo", `2026-03-14,-4.50,${memo}`, "2026-03-15,-12"];
    expect(await faultOf(file("Baker"))).toEqual({ line: 3, reason });
    expect(await faultOf(file(""))).toBeNull();
  });

  test("is not a short last row whose amount is whole", async () => {
    const rows = ["2026-03-14,Baker,-4.50,95.50", "2026-03-15,Tram,-2.80"];
    expect(await faultOf(["Date,Name,Amount,Balance", ...rows])).toBeNull();
  });

  test("is named in QIF, where a whole last record needs no closing mark", async () => {
    const file = (amount) => `!Type:Bank\nD2026-03-14\nT-4.50\n^\nD2026-03-15\nT${amount}`;
    expect(await faultOf(file("-12"))).toEqual({ line: 5, reason });
    expect(await faultOf(file("-1200.00"))).toBeNull();
  });
});

test("a CAMT entry without a direction says so", async () => {
  const file = camtFile([{ date: "2026-03-14", text: "Tram", amount: -280 }]).replace("DBIT", "");
  await expect(readSample(file)).rejects.toThrow("whether it went in or out");
});

test("a side that is all unreadable is not taken for an empty one", async () => {
  const file = ["Date,Name,Debit,Credit", "2026-03-14,Baker,####,0", "2026-03-15,Acme,,90.00"];
  expect(await faultOf(file)).toMatchObject({ line: 2 });
});

test("a fee does not stand in for an unreadable amount", async () => {
  const rows = ["2026-03-14,Baker,-4.50,0", "2026-03-15,Cash,####,2.00"];
  expect(await faultOf(["Date,Name,Amount,Fee", ...rows])).toMatchObject({ line: 3 });
});

test("a typed amount whose thousands spill into the memo is refused", async () => {
  const rows = ["2026-03-14,Baker,-4.50,Bread", "2026-03-15,Rent,-1,200.00"];
  await expect(readSample(["Date,Name,Amount,Memo", ...rows])).rejects.toThrow("Line 3 seems");
});
