import iconv from "iconv-lite";
import { readSample, sampleLines } from "../../../test/statementFiles.js";

const LEDGER = ["2026-03-14 -450 Café Olé", "2026-03-25 245000 Acme"];

describe("one ledger, as banks write it", () => {
  test.each([
    [
      "titles and a footer",
      "Statement\nAccount:,12345678\n\nDate,Payee,Amount\n2026-03-14,Café Olé,-4.50\n2026-03-25,Acme,2450\n,Total,2445.50",
    ],
    ["no headings", "14-03-2026;Café Olé;-4,50;95,50\n25-03-2026;Acme;2450,00;2545,50"],
    [
      "no headings, out and in",
      "03/14/2026,Café Olé,4.50,,95.50\n03/25/2026,Acme,,2450.00,2545.50",
    ],
    [
      "headings in an unknown language",
      "Siku\tMaelezo\tKiasi\n2026/03/14\tCafé Olé\t-4.50\n2026/03/25\tAcme\t2,450.00",
    ],
    [
      "debit and credit",
      'Date,Details,Paid out,Paid in\n14 Mar 2026,Café Olé,$4.50,\n25 Mar 2026,Acme,,"$2,450.00"',
    ],
    [
      "a sign column",
      "Datum;Omschrijving;Af Bij;Bedrag\n20260314;Café Olé;Af;4,50\n20260325;Acme;Bij;2.450,00",
    ],
    [
      "only credits marked",
      "Date|Narrative|Amount\nMar 14, 2026|Café Olé|4.50\nMar 25, 2026|Acme|2,450.00 CR",
    ],
    [
      "a type that gives the sign",
      "Date,Name,Type,Amount\n2026-03-14,Café Olé,POS Withdrawal,4.50\n2026-03-25,Acme,ACH Deposit,2450",
    ],
    [
      "two cards of one account",
      "Date,Name,Account #,Amount\n2026-03-14,Café Olé,-11001,-4.50\n2026-03-25,Acme,-11019,2450",
    ],
    [
      "whole lines in quotes",
      '"Date,Name,Amount"\n"2026-03-14,Café Olé,-4.50"\n"2026-03-25,Acme,""2,450.00"""',
    ],
    [
      "dates with times",
      'Date,Name,Amount\n"3/14/26, 9:30 PM",Café Olé,-4.50\n"3/25/26, 8:05 AM",Acme,2450',
    ],
    [
      "a request for money, which is from the one who is paid",
      "Date,Type,From,To,Amount\n2026-03-14,Charge,Café Olé,Me,- $4.50\n2026-03-25,Payment,Acme,Me,+ $2450",
    ],
    [
      "a fee before the amount that it was taken from",
      "Direction,Created on,Source fee amount,Source name,Source amount (after fees),Target name,Target amount (after fees)\n" +
        "OUT,2026-03-14,0.05,Me,4.45,Café Olé,3.90\nIN,2026-03-25,0,Acme,2450,Me,2450",
    ],
    [
      "timestamps under Time",
      "Time,Name,Amount\n2026-03-14T09:10:00+11:00,Café Olé,-4.50\n2026-03-25T07:00:10+11:00,Acme,2450",
    ],
    [
      "a heading that starts with a month",
      "利用日,利用店名,利用金額,4月支払金額\n2026/03/14,Café Olé,-4.50,0\n2026/03/25,Acme,2450,0",
    ],
    [
      "a foreign purchase beside what was billed",
      "Date,Name,Transaction Amount,Transaction Currency,Billing Amount\n2026-03-14,Café Olé,-4.10,EUR,-4.50\n2026-03-25,Acme,2450,USD,2450",
    ],
    [
      "an amount in a named currency",
      "Date,Name,Amount,Currency,Amount in USD\n2026-03-14,Café Olé,-4.10,EUR,-4.50\n2026-03-25,Acme,2450,USD,2450",
    ],
    [
      "one heading for the foreign amount and the own",
      "Datum;Name;Fremdwährung;Betrag;Betrag;Währung\n14.03.2026;Café Olé;EUR;-4,10;-4,50;USD\n25.03.2026;Acme;USD;2450;2450;USD",
    ],
    [
      "one side under an unknown heading",
      "Date,Name,Takings,Charges\n2026-03-14,Café Olé,,4.50\n2026-03-25,Acme,2450.00,",
    ],
    [
      "a description that is none",
      "Date,Action,Description,Amount\n2026-03-14,Café Olé,No Description,-4.50\n2026-03-25,Acme,No Description,2450",
    ],
    ["brackets", "Date,Description,Amount\n3/14/26,Café Olé,($4.50)\n3/25/26,Acme,$2450.00"],
    [
      "a trailing minus",
      "Buchungstag;Verwendungszweck;Betrag\n14.03.26;Café Olé;4,50-\n25.03.26;Acme;2 450,00",
    ],
    [
      "French months",
      "Date;Libellé;Débit;Crédit\n14 mars 2026;Café Olé;-4,50;\n25 mars 2026;Acme;;2450,00",
    ],
    ["spreadsheet day numbers", "Date,Description,Amount\n46095,Café Olé,-4.5\n46106,Acme,2450"],
    [
      "payer and recipient",
      "Datum;Auftraggeber;Empfänger;Betrag\n14.03.2026;Me;Café Olé;-4,50\n25.03.2026;Acme;Me;2450,00",
    ],
    [
      "a purchase date beside the posting date",
      "Posted Date,Transaction Date,Name,Amount\n2026-03-16,2026-03-14,Café Olé,-4.50\n2026-03-25,,Acme,2450",
    ],
    [
      "headings on every page",
      "Date,Name,Amount\n2026-03-14,Café Olé,-4.50\nPage 2\nDate,Name,Amount\n2026-03-25,Acme,2450",
    ],
    [
      "text on a second line",
      "Date,Name,Amount\n2026-03-14,Café,-4.50\n,Olé,\n2026-03-25,Acme,2450",
    ],
    [
      "a quote that never closes",
      'Date,Name,Amount\n2026-03-14,"Café Olé,-4.50\n2026-03-25,Acme,2450',
    ],
    [
      "a fee beside the amount",
      "Date,Name,Amount,Fee,Balance\n2026-03-01,Opening balance,,,100\n2026-03-14,Café Olé,-4.00,0.50,95.50\n2026-03-25,Acme,2450,0,2545.50",
    ],
    [
      "signs that only the balance gives",
      "Date,Name,Amount,Balance\n2026-03-01,Opening balance,,100\n2026-03-14,Café Olé,4.50,95.50\n2026-03-25,Acme,2450,2545.50",
    ],
  ])("%s", async (_, file) => {
    expect(await sampleLines(file)).toEqual(LEDGER);
    expect((await readSample(file)).skippedLines).toEqual([]);
  });

  test.each(["utf16", "win1252", "utf8"])(
    "saved as %s with Windows line ends",
    async (encoding) => {
      const text = "Date,Payee,Amount\r\n2026-03-14,Café Olé,-4.50\r\n2026-03-25,Acme,2450\r\n";
      expect(await sampleLines(iconv.encode(text, encoding, { addBOM: true }))).toEqual(LEDGER);
    },
  );
});

describe("columns without headings", () => {
  test("a card's payments may be negative in one column and its purchases in the next", async () => {
    const file = ['19 Mar 26,"Payment, Thank You",-250.00,', "13 Mar 26,Baker,,20.00"];
    expect(await sampleLines(file, { accountType: "credit" })).toEqual([
      "2026-03-19 25000 Payment, Thank You",
      "2026-03-13 -2000 Baker",
    ]);
  });

  test("an empty column after the amounts means that nothing came in", async () => {
    expect(await sampleLines(["2026-03-14,Baker,4.50,", "2026-03-15,Tram,2.80,"])).toEqual([
      "2026-03-14 -450 Baker",
      "2026-03-15 -280 Tram",
    ]);
  });
});

test("a date can say that its row is pending", async () => {
  const file = ["Date,Name,Amount", "PENDING - 03/15/2026,Baker,- $4", "2026-03-14,Acme,+ $90"];
  expect((await readSample(file)).rows).toMatchObject([
    { date: "2026-03-15", amount: -400, pending: true },
    { date: "2026-03-14", amount: 9000, pending: false },
  ]);
});

describe("amounts", () => {
  const amountsOf = async (cells, options) => {
    const file = ["Date;Name;Amount", ...cells.map((cell) => `2026-03-14;Shop;${cell}`)];
    return (await readSample(file, options)).rows.map((row) => row.amount);
  };

  test("the column decides what a lone dot means", async () => {
    expect(await amountsOf(["-1.200", "-3,50"])).toEqual([-120000, -350]);
    expect(await amountsOf(["-1.200", "-3.5"])).toEqual([-120, -350]);
    expect(await amountsOf(["-1.200", "-350"])).toEqual([-120000, -35000]);
  });

  test("three decimals are decimals in a currency that has them", async () => {
    expect(await amountsOf(["-12.345", "-4.500"], { currency: "KWD" })).toEqual([-1235, -450]);
  });

  test("a spreadsheet's scientific form is read", async () => {
    expect(await amountsOf(["-4.5E+00", "2.45e+03", "-5.0E-01"])).toEqual([-450, 245000, -50]);
  });

  test("two minus signs are money in", async () => {
    expect(await amountsOf(["-4.50", "--90.00"])).toEqual([-450, 9000]);
  });

  test("a dot that nothing explains is asked about", async () => {
    await expect(amountsOf(["-1.200"])).rejects.toMatchObject({ field: "decimalMark" });
    expect(await amountsOf(["-1.200"], { answers: { decimalMark: "point" } })).toEqual([-120]);
  });

  test("an unquoted comma is mended in text and refused in an amount", async () => {
    const heading = "Date,Name,Amount";
    expect(
      await sampleLines([heading, "2026-03-14,Acme, Inc,-5.00", "2026-03-15,Tram,-2"]),
    ).toEqual(["2026-03-14 -500 Acme, Inc", "2026-03-15 -200 Tram"]);
    await expect(readSample([heading, "2026-03-14,Rent,-1,200.00"])).rejects.toThrow("Line 2");
  });
});

describe("what is not taken", () => {
  test("each such row is named with its line", async () => {
    const { rows, skippedLines } = await readSample([
      "Date,Name,Amount,Currency,Status",
      '2026-03-01,"Two\nlines",-1.00,USD,Completed',
      "",
      "2026-02-30,Shop,-2.00,USD,Completed",
      "2026-03-03,Shop,n/a,USD,Completed",
      "2026-03-04,Shop,-4.00,EUR,Completed",
      "2026-03-05,Shop,-5.00,USD,Declined",
      "2026-03-06,House,-1000000.00,USD,Completed",
      "2026-03-07,Shop,-7.00,USD,Pending",
    ]);
    expect(rows.map(({ line, pending }) => [line, pending])).toEqual([
      [2, false],
      [10, true],
    ]);
    expect(skippedLines).toEqual([
      { line: 5, reason: '"2026-02-30" cannot be read as its date.' },
      { line: 6, reason: '"n/a" cannot be read as its amount.' },
      { line: 7, reason: "It is in EUR." },
      { line: 8, reason: "The bank did not carry it out." },
      { line: 9, reason: "Its amount is 1,000,000 or more." },
    ]);
  });

  test("a statement in another currency is refused by name", async () => {
    const reading = readSample("Date,Name,Amount (EUR)\n2026-03-14,Shop,-1.00");
    await expect(reading).rejects.toThrow("This statement is in EUR, and your budget is in USD.");
  });
});

describe("balances", () => {
  const lines = ["2026-03-20,C,-3,84", "2026-03-15,B,-2,87", "2026-03-14,A,-1,89"];
  const heading = ["Account number:,1234-5678-9012", "Date,Name,Amount,Balance"];

  test("a newest-first chain gives the closing balance", async () => {
    expect(await readSample([...heading, ...lines])).toMatchObject({
      mask: "9012",
      balancesChecked: true,
      closingBalance: 8400,
      balanceDate: "2026-03-20",
    });
  });

  test("another currency's balance is not this account's", async () => {
    const statement = await readSample([
      "Date,Name,Amount,Currency,Balance",
      "2026-03-14,Baker,-5,USD,95",
      "2026-03-15,To euros,-50,USD,45",
      "2026-03-15,From dollars,44,EUR,44",
    ]);
    expect(statement).toMatchObject({ balancesChecked: true, closingBalance: 4500 });
  });

  test("an overdraft limit below the rows is not a row", async () => {
    const file = ["Date,Name,Amount", "2026-03-14,Baker,-5", "Overdraft limit,20/03/2026,100.00"];
    expect((await readSample(file)).skippedLines).toEqual([]);
  });

  test("a missing row is pointed at", async () => {
    const statement = await readSample([...heading, lines[0], lines[2]]);
    expect(statement).toMatchObject({ balancesChecked: false, balanceGapLine: 3 });
  });

  test("what is owed on a card is a negative balance", async () => {
    const file = "Date,Name,Amount,Balance\n2026-03-14,A,10,110\n2026-03-15,B,5,115";
    const statement = await readSample(file, {
      accountType: "credit",
      answers: { purchases: "positive" },
    });
    expect(statement).toMatchObject({
      closingBalance: -11500,
      rows: [{ amount: -1000 }, { amount: -500 }],
    });
  });
});

test("a time is the member's own, and midnight is no time", async () => {
  const { rows } = await readSample([
    "Date,Time,Name,Amount",
    "2026-03-07,9:30 PM,Before the clocks change,-1",
    "2026-03-08,21:30:15,After it,-1",
    "2026-03-09,00:00:00,Unknown,-1",
  ]);
  expect(rows.map((row) => row.at)).toEqual([
    "2026-03-08T02:30:00.000Z",
    "2026-03-09T01:30:15.000Z",
    null,
  ]);
});

test("text that an export guarded against formulas comes back as it was", async () => {
  const { rows } = await readSample([
    "id,date,merchant,amount,category,account,note",
    "0b0e7c1e-1111-4222-8333-444455556666,2026-03-14,'=Sum Bar,-4.50,Dining,Everyday,'+1 guest",
  ]);
  expect(rows).toMatchObject([
    { descriptor: "=Sum Bar", memo: "+1 guest", amount: -450, fileCategory: "Dining" },
  ]);
});

test("an authorisation that moves no money is not a second purchase", async () => {
  const rows = ["Memo", "Debit"].map((impact) => `2026-03-14,Kiosk,-4.50,${impact}`);
  expect(await sampleLines(["Date,Name,Net,Balance Impact", ...rows])).toEqual([
    "2026-03-14 -450 Kiosk",
  ]);
});

test("a single accent in UTF-8 is read as it is", async () => {
  expect(await sampleLines("Date,Description,Amount\n2026-03-14,Müller,-4.50\n")).toEqual([
    "2026-03-14 -450 Müller",
  ]);
});
