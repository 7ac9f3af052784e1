import { readSample, sampleLines } from "../../../test/statementFiles.js";

const table = (...lines) => ["Date,Description,Amount", ...lines];

describe("day and month", () => {
  const open = table("03/04/2026,Kiosk,-5");

  test("are asked about when the file cannot tell", async () => {
    await expect(readSample(open)).rejects.toMatchObject({
      field: "dateOrder",
      choices: ["dmy", "mdy"],
      details: { readings: { dmy: "2026-04-03", mdy: "2026-03-04" } },
    });
    expect(await sampleLines(open, { answers: { dateOrder: "mdy" } })).toEqual([
      "2026-03-04 -500 Kiosk",
    ]);
  });

  test("are settled by any one date, whatever was answered before", async () => {
    const answers = { dateOrder: "mdy" };
    const [byRow] = await sampleLines([...open, "13/04/2026,Kiosk,-6"], { answers });
    const [byTitle] = await sampleLines(["Statement to 30/04/2026", ...open], { answers });
    expect([byRow, byTitle]).toEqual(["2026-04-03 -500 Kiosk", "2026-04-03 -500 Kiosk"]);
  });

  test("are settled when one reading lies months ahead", async () => {
    expect(await sampleLines(table("06/11/2026,Kiosk,-5"))).toEqual(["2026-06-11 -500 Kiosk"]);
  });

  test("can be asked about again", async () => {
    const answers = { dateOrder: "mdy", askAgain: "dateOrder" };
    await expect(readSample(open, { answers })).rejects.toMatchObject({ field: "dateOrder" });
  });

  test("written both ways are refused with both lines", async () => {
    const reading = readSample(table("13/04/2026,A,-5", "04/14/2026,B,-5"));
    await expect(reading).rejects.toThrow(/Line 2 puts the day first.*line 3/);
  });

  test("follow a two-digit year when only that keeps the rows together", async () => {
    const lines = await sampleLines(table("26/03/14,A,-5", "26/03/15,B,-5"));
    expect(lines).toEqual(["2026-03-14 -500 A", "2026-03-15 -500 B"]);
  });
});

describe("the sign of a purchase", () => {
  const card = { accountType: "credit" };

  test("is asked for a card, with a row to judge by", async () => {
    await expect(readSample(table("2026-03-14,Grocer,45"), card)).rejects.toMatchObject({
      field: "purchases",
      details: { example: { descriptor: "Grocer", amount: 45 } },
    });
  });

  test.each([45, -45])("is plain when many shops on a card have %d", async (amount) => {
    const file = table(
      ...["Tram", "Grocer", "Cinema", "Baker"].map((name) => `2026-03-14,${name},${amount}`),
    );
    const { rows } = await readSample(file, card);
    expect(rows.map((row) => row.amount)).toEqual([-4500, -4500, -4500, -4500]);
  });

  test("is proved by a card payment, whatever was answered before", async () => {
    const file = table("2026-03-14,Grocer,45", "2026-03-20,PAYMENT - THANK YOU,-60");
    const { rows } = await readSample(file, { ...card, answers: { purchases: "negative" } });
    expect(rows.map((row) => row.amount)).toEqual([-4500, 6000]);
  });

  test("is asked for a checking account only when shops seem to pay the member", async () => {
    const rowsFrom = (names) => table(...names.map((name) => `2026-03-14,${name},20`));
    await expect(readSample(rowsFrom(["Tram", "Grocer", "Cinema", "Baker"]))).rejects.toMatchObject(
      { field: "purchases" },
    );
    expect(
      (await readSample(rowsFrom(["Payroll", "Payroll", "Interest", "Aunt"]))).rows,
    ).toHaveLength(4);
  });

  const checking = (...rows) => table(...rows.map((row) => `2026-03-14,${row}`));
  const amountsIn = async (...file) => (await readSample(...file)).rows.map((row) => row.amount);

  test.each([
    ["one unknown payee", checking("Zorblax,20"), "Zorblax"],
    ["two shops", checking("Elm Grocer,20", "Roxy Cinema,9"), "Elm Grocer"],
    ["pay and rent alike", checking("Acme Payroll,2000", "Oak Lettings,900"), "Oak Lettings"],
    ["a move out", checking("Transfer to savings,200"), "Transfer to savings"],
    [
      "shops against a minus",
      checking("Acme,-900", "Elm Grocer,20", "Roxy Cinema,9"),
      "Elm Grocer",
    ],
  ])("is asked for a short checking file with %s", async (_, file, descriptor) => {
    await expect(readSample(file)).rejects.toMatchObject({
      field: "purchases",
      details: { example: { descriptor } },
    });
  });

  test.each([
    ["only pay", checking("Acme Payroll,20"), [2000]],
    ["a refund", checking("Elm Grocer refund,20"), [2000]],
    ["QIF, whose signs are defined", "!Type:Bank\nD2026-03-14\nT20\nPZorblax\n^", [2000]],
    ["a plus", checking("Zorblax,+20"), [2000]],
    ["a type", ["Date,Name,Type,Amount", "2026-03-14,Zorblax,Debit,20"], [-2000]],
    ["a heading", ["Date,Name,Expense", "2026-03-14,Zorblax,20"], [-2000]],
    [
      "balances",
      ["Date,Name,Amount,Balance", "2026-03-14,Zorblax,20,80", "2026-03-15,Quux,5,75"],
      [-2000, -500],
    ],
  ])("is plain from %s", async (_, file, amounts) => {
    expect(await amountsIn(file)).toEqual(amounts);
  });

  test("is not proved by a payment that has the sign of the card's shops", async () => {
    const shops = ["Elm Grocer", "Roxy Cinema", "Oak Bakery", "City Tram"];
    const file = (amount, last) => checking(...[...shops, last].map((name) => `${name},${amount}`));
    expect(await amountsIn(file(-5, "ONLINE PAYMENT RIVER TELECOM"), card)).toEqual(
      Array(5).fill(-500),
    );
    expect(await amountsIn(file(5, "PAYMENT - THANK YOU"), card)).toEqual([
      -500, -500, -500, -500, 500,
    ]);
  });

  test("is asked for savings whose withdrawals have no minus", async () => {
    const [file, accountType] = [checking("Deposit,50", "Withdrawal,20"), "savings"];
    await expect(amountsIn(file, { accountType })).rejects.toThrow(/purchases/);
    const answers = { purchases: "positive" };
    expect(await amountsIn(file, { accountType, answers })).toEqual([5000, -2000]);
  });

  test("is known from the account's earlier files of the format", async () => {
    const file = checking("Elm Grocer,20");
    expect(await amountsIn(file, { earlierFormats: ["csv"] })).toEqual([2000]);
    await expect(amountsIn(file, { earlierFormats: ["ofx"] })).rejects.toThrow(/purchases/);
  });

  test("leaves pay coming in where a file has no signs at all", async () => {
    const file = checking("Acme Payroll,2000", "Oak Lettings,900");
    const answers = { purchases: "positive" };
    expect(await amountsIn(file, { answers })).toEqual([2000_00, -900_00]);
  });
});

test("several accounts are offered without their full numbers", async () => {
  const file = [
    "Account,Date,Name,Amount",
    "Everyday 111122223333,2026-03-14,Tram,-2",
    "Holiday 444455556666,2026-03-15,Hotel,-90",
  ];
  const choices = ["Everyday ending 3333", "Holiday ending 6666"];
  await expect(readSample(file)).rejects.toMatchObject({ field: "statementAccount", choices });
  const statement = await readSample(file, { answers: { statementAccount: choices[1] } });
  expect(statement).toMatchObject({ mask: "6666", rows: [{ descriptor: "Hotel" }] });
});

describe("columns", () => {
  const file = ["2026-03-14,Tram,7.10,2.80,3.30", "2026-03-15,Baker,1.90,4.20,8.60"];

  test("that cannot be told apart are shown and can be pointed out", async () => {
    await expect(readSample(file)).rejects.toMatchObject({
      field: "columns",
      details: { rows: file.map((line) => line.split(",")), suggested: { dateColumn: 0 } },
    });
    const answers = { dateColumn: 0, descriptionColumn: 1, amountColumn: 3, purchases: "positive" };
    expect(await sampleLines(file, { answers })).toEqual([
      "2026-03-14 -280 Tram",
      "2026-03-15 -420 Baker",
    ]);
  });

  test("remembered from another layout are passed over", async () => {
    const answers = { dateColumn: 2, descriptionColumn: 0, amountColumn: 1 };
    expect(await sampleLines(table("2026-03-14,Tram,-2"), { answers })).toEqual([
      "2026-03-14 -200 Tram",
    ]);
  });
});
