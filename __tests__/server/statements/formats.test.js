import { strToU8, zipSync } from "fflate";
import { STATEMENT_LIMITS, readLocalAmount } from "../../../server/feed/statements/index.js";
import { camtFile, ofxFile, readSample, sampleLines } from "../../../test/statementFiles.js";

const tram = { date: "2026-03-14", text: "Tram", amount: -280 };

describe("OFX", () => {
  const withFields = (fields) => ofxFile([tram]).replace("<TRNTYPE>", `${fields}<TRNTYPE>`);

  test("gives the account's last four digits and its balance", async () => {
    const balance = "<LEDGERBAL><BALAMT>97,20\n<DTASOF>20260315\n</LEDGERBAL>";
    expect(await readSample(ofxFile([tram], { balance }))).toMatchObject({
      format: "ofx",
      mask: "3344",
      closingBalance: 9720,
      balanceDate: "2026-03-15",
      rows: [{ line: 8, externalId: "row-0", bankType: "DEBIT", at: null }],
    });
  });

  test("takes the purchase's own day and time, unshifted", async () => {
    const { rows } = await readSample(withFields("<DTUSER>20260312234511.000[-8:PST]"));
    expect(rows).toMatchObject([{ date: "2026-03-12", at: "2026-03-13T07:45:11.000Z" }]);
  });

  test("keeps a bare < or & in a name", async () => {
    expect(await sampleLines(withFields("<NAME>Q&A <3 Bar\n"))).toEqual([
      "2026-03-14 -280 Q&A <3 Bar",
    ]);
  });

  test.each([
    ["from the bank's side", "DEBIT,2.80", "PAYMENT,-9.00"],
    ["without signs", "DEBIT,2.80", "PAYMENT,9.00"],
    ["with the types turned too", "CREDIT,2.80", "DEBIT,-9.00"],
  ])("reads a card's amounts written %s", async (_, purchase, payment) => {
    const entries = [`${purchase},Tram`, `${purchase},Bus`, `${payment},Payment - thank you`]
      .map((entry) => entry.split(","))
      .map(
        ([type, amount, name]) =>
          `<STMTTRN><TRNTYPE>${type}<DTPOSTED>20260314<TRNAMT>${amount}<NAME>${name}</STMTTRN>`,
      );
    const { rows } = await readSample(`<OFX><CCSTMTRS>${entries.join("")}</CCSTMTRS></OFX>`);
    expect(rows.map(({ amount }) => amount)).toEqual([-280, -280, 900]);
  });

  test("takes a comma in yen for thousands", async () => {
    const file = ofxFile([tram], { currency: "JPY" }).replace("-2.80", "-1,200");
    expect(await sampleLines(file, { currency: "JPY" })).toEqual(["2026-03-14 -120000 Tram"]);
  });

  test.each([
    ["thousands beside a decimal point", "-2.80", -120000],
    ["decimals beside a decimal comma", "-2,80", -120],
  ])("takes the comma of 1,200 for %s", async (_, other, amount) => {
    const file = ofxFile([{ ...tram, amount: -100 }, tram]);
    const { rows } = await readSample(file.replace("-1.00", "-1,200").replace("-2.80", other));
    expect(rows.map((row) => row.amount)).toEqual([amount, -280]);
  });

  test.each([
    ["REPLACE", [{ externalId: "row-0", amount: -300 }]],
    ["DELETE", []],
  ])("does not count a row beside its correction by %s", async (action, corrected) => {
    const file = ofxFile([tram, { ...tram, amount: -300 }, { ...tram, amount: -900 }]).replace(
      "row-1",
      `$&<CORRECTFITID>row-0<CORRECTACTION>${action}`,
    );
    expect(await readSample(file)).toMatchObject({
      rows: [...corrected, { amount: -900 }],
      firstFault: null,
    });
  });

  test("does not believe a start that lies years before the first row", async () => {
    const startOf = async (day) =>
      (await readSample(ofxFile([tram]).replace("<BANKTRANLIST>", `$&<DTSTART>${day}`))).from;
    expect([await startOf("20260101"), await startOf("19700101")]).toEqual(["2026-01-01", null]);
  });

  test("signs unsigned debits", async () => {
    expect(await sampleLines(ofxFile([tram]).replace("-2.80", "2.80"))).toEqual([
      "2026-03-14 -280 Tram",
    ]);
  });
});

test("CAMT checks its entries against its balances, pending ones aside", async () => {
  const balance = (code, amount, day) =>
    `<Bal><Tp><CdOrPrtry><Cd>${code}</Cd></CdOrPrtry></Tp><Amt>${amount}</Amt>` +
    `<CdtDbtInd>DBIT</CdtDbtInd><Dt><Dt>${day}</Dt></Dt></Bal>`;
  const heading = balance("OPBD", "1.000", "2026-03-01") + balance("CLBD", "3.80", "2026-03-31");
  expect(await readSample(camtFile([tram, { ...tram, status: "PDNG" }], heading))).toMatchObject({
    from: "2026-03-01",
    through: "2026-03-31",
    closingBalance: -380,
    balancesChecked: true,
    rows: [{ pending: false }, { pending: true }],
  });
});

test("CAMT names the one whom a processor collects for, and marks a reversal", async () => {
  const parties = "<Cdtr><Nm>Payline</Nm></Cdtr><UltmtCdtr><Nm>Flix</Nm></UltmtCdtr>";
  const more = `<RvslInd>true</RvslInd><NtryDtls><TxDtls><RltdPties>${parties}</RltdPties></TxDtls></NtryDtls>`;
  const { rows } = await readSample(
    camtFile([{ ...tram, amount: 280 }]).replace("</Ntry>", `${more}$&`),
  );
  expect(rows).toMatchObject([{ descriptor: "Flix", amount: 280, bankType: "Reversal" }]);
});

test("QIF keeps splits inside their row, and leaves out lists and the opening balance", async () => {
  const { rows } = await readSample([
    "!Type:Cat\nNGroceries\n^\n!Type:Bank",
    "D3/ 1'26\nT500.00\nPOpening Balance\n^",
    "D3/14'26\nT-1,030.00\nPMarket\nSGroceries\n$-1,000.00\nSHealth\n$-30.00\n^",
  ]);
  const splits = [
    { fileCategory: "Groceries", amount: -100000 },
    { fileCategory: "Health", amount: -3000 },
  ];
  expect(rows).toMatchObject([{ date: "2026-03-14", amount: -103000, splits }]);
});

describe("a refusal names its cause", () => {
  const workbook = (sheet) =>
    zipSync(
      { "xl/workbook.xml": strToU8("<workbook/>"), "xl/worksheets/sheet1.xml": sheet },
      { level: 1 },
    );

  test.each([
    ["is empty", () => " \n"],
    ["is a PDF", () => "%PDF-1.7"],
    ["is a web page", () => "<!DOCTYPE html><html>Sign in</html>"],
    ["No column of dates", () => "Name,Phone\nAda,555"],
    ["have no year", () => "Date,Name,Amount\n03/14,Tram,-2.80"],
    ["is cut off", () => ofxFile([tram]).slice(0, -40)],
    ["is cut off", () => camtFile([tram]).slice(0, -40)],
    ["declares XML entities", () => `<!DOCTYPE d [<!ENTITY a "b">]>${camtFile([tram])}`],
    ["nests over 200", () => `<OFX>${"<A>".repeat(5000)}`],
    ["over 20 MB", () => Buffer.alloc(STATEMENT_LIMITS.bytes + 1)],
    ["over 200,000 rows", () => `Date,Name,Amount\n${"2026-03-14,A,-1\n".repeat(200_001)}`],
    ["over 200,000 rows", () => workbook(strToU8('<sheetData><row r="1048576"/>'))],
    ["is damaged", () => workbook(strToU8('<sheetData><row r="1e9"/></sheetData>'))],
    ["expands to over 100 MB", () => workbook(new Uint8Array(STATEMENT_LIMITS.unzippedBytes + 1))],
    ["is a zip archive", () => zipSync({ "a.csv": strToU8("a") })],
  ])(
    "%s",
    async (cause, file) => {
      await expect(readSample(file())).rejects.toMatchObject({
        field: "file",
        message: expect.stringContaining(cause),
      });
    },
    60_000,
  );
});

test.each([
  ["12,50 €", 1250, "EUR"],
  ["$1,200", 120000, null],
  ["1.234,56 kr.", 123456, "crowns"],
  ["CA$12.00", 1200, "CAD"],
  ["$12.00 AUD", 1200, "AUD"],
  ["¥1,200", 120000, "yen or yuan"],
  ["−£3.20", -320, "GBP"],
  ["CHF 1’250.–", 125000, "CHF"],
  ["₹1,23,456.50", 12345650, "INR"],
])("a card tap's %s is read", (text, amount, currency) => {
  expect(readLocalAmount(text, "USD")).toEqual({ amount, currency });
});

test.each(["", "€", "12 apples", "1,2,3"])('a card tap\'s "%s" is no amount', (text) => {
  expect(readLocalAmount(text)).toBeNull();
});

test("a sign that several currencies share is refused only where it cannot be the member's", async () => {
  const file = "Date,Name,Amount\n2026-03-14,Tram,-$2.80";
  expect(await sampleLines(file, { currency: "MXN" })).toEqual(["2026-03-14 -280 Tram"]);
  await expect(readSample(file, { currency: "EUR" })).rejects.toThrow(
    "This statement is in dollars or pesos, and your budget is in EUR.",
  );
});
