import { csv, ofx, withBankServer } from "../../../test/bankMember.js";
import { ofxFile } from "../../../test/statementFiles.js";

const { newMember, withAccount } = withBankServer();
const may = (day) => `2026-05-${String(day).padStart(2, "0")}`;
const PAY = [may(1), "NORTHWIND PAYROLL", 3000_00, "pay"];
const KIOSK = [may(4), "KIOSK", -500, "kiosk"];
const GYM = [may(9), "GYM", -3000, "gym"];

test("a preview gives the summary and changes nothing", async () => {
  const [member, account] = await withAccount();
  await account.upload(csv(PAY));
  const before = [await member.rows(), await account.read(), await member.list("imports")];
  const preview = await account.upload(csv(PAY, KIOSK, ["soon", "GYM", -100], GYM), "preview=true");
  expect(preview).toMatchObject({ added: 2, skipped: 1, moneyIn: 3000, moneyOut: 35 });
  expect(preview).toMatchObject({ from: may(1), through: may(9), skippedLines: [{ line: 4 }] });
  expect(preview.rows[1]).toMatchObject({ date: may(4), amount: -5, merchant: "Kiosk" });
  expect([await member.rows(), await account.read(), await member.list("imports")]).toEqual(before);
});

test("the account gains spans, last four digits and the latest balance", async () => {
  const [, account] = await withAccount();
  const file = (date, amount) =>
    ofxFile([{ id: date, date, text: "KIOSK", amount: -500 }], {
      balance: `<LEDGERBAL><BALAMT>${amount}<DTASOF>${date.replaceAll("-", "")}</LEDGERBAL>`,
    });
  await account.upload(file(may(20), "812.40"));
  await account.upload(file(may(10), "5.00"));
  await account.upload(csv(PAY, GYM, ["2026-04-02", "KIOSK", -100]));
  expect(await account.read()).toMatchObject({
    mask: "3344",
    balance: 812.4,
    balanceDate: may(20),
    providerAccountId: expect.any(String),
    covered: [
      { from: "2026-04-02", through: may(10) },
      { from: may(20), through: may(20) },
    ],
  });
});

test("a payment dated in the future covers no future days", async () => {
  const [, account] = await withAccount();
  await account.upload(csv(PAY, ["2026-07-01", "RENT", -900_00]));
  expect((await account.read()).covered).toEqual([{ from: may(1), through: "2026-06-15" }]);
});

test("an answer is asked for once, and again after an undo", async () => {
  const [member, account] = await withAccount();
  const file = (text) => csv(["03/04/2026", text, -500]);
  expect((await account.tryUpload(file("KIOSK"))).body.field).toBe("dateOrder");
  await account.upload(file("KIOSK"), "dateOrder=dmy");
  const second = await account.upload(file("GYM"));
  expect((await member.rows()).map(({ date }) => date)).toEqual(["2026-04-03", "2026-04-03"]);
  await member.undo(second);
  expect((await account.tryUpload(file("GYM"))).body.field).toBe("dateOrder");
});

test("a file with other last four digits is queried", async () => {
  const [member, account] = await withAccount();
  await account.upload(ofx(PAY));
  const other = ofxFile([{ id: "o", date: may(3), text: "KIOSK", amount: -500 }], {
    number: "5550009876",
  });
  const { status, body } = await account.tryUpload(other);
  expect([status, body.field, await member.amounts()]).toEqual([422, "otherAccount", [3000]]);
  expect(await account.upload(other, "otherAccount=import")).toMatchObject({ added: 1 });
  expect(await account.upload(ofx(PAY, GYM))).toMatchObject({ added: 1 });
});

test.each([
  "TRANSFER TO 000111223344",
  "SEPA DE89 3704 0044 0532 0130 00",
  "SEPA GB29NWBK60161331926819",
  "CARD 4111 1111 1111 1111",
  "TFR 12-3456-0123456-00",
  "FROM ACCT 7654321",
])("no full number is kept of %s", async (text) => {
  const [member, account] = await withAccount();
  const row = [may(3), text, -500, "2026-000111223344-1"];
  await account.upload(ofx(row));
  await account.upload(ofx(row, GYM));
  const [{ descriptor, merchant, externalId }, ...others] = await member.rows();
  expect(descriptor).toMatch(/^\D+••\d{4}$/);
  expect(merchant.replace(/\D/g, "").length).toBeLessThanOrEqual(4);
  expect([externalId.includes("000111223344"), others.length]).toEqual([false, 1]);
});

test("refuses what is no file, too large a file, and an account that is removed or another's", async () => {
  const [member, account] = await withAccount();
  const route = `${account.route}/statements`;
  expect((await member.attempt("POST", route, { rows: [] })).body.field).toBe("file");
  expect((await account.tryUpload("")).body.field).toBe("file");
  expect((await account.tryUpload(csv(PAY), "preview=maybe")).body.field).toBe("preview");
  const imported = await account.upload(csv(PAY));
  const stranger = await newMember();
  expect((await stranger.attempt("POST", route, Buffer.from(csv(GYM)))).status).toBe(404);
  await expect(stranger.undo(imported)).rejects.toThrow("404");
  await member.call("PATCH", account.route, { status: "removed" });
  expect((await account.tryUpload(csv(GYM))).body.field).toBe("status");
  expect(await member.amounts()).toEqual([3000]);
});

describe("undo", () => {
  test("the same file twice is one import, and can come back after its undo", async () => {
    const [member, account] = await withAccount();
    const first = await account.upload(ofx(PAY, KIOSK));
    expect(await account.upload(ofx(PAY, KIOSK))).toMatchObject({
      importId: first.importId,
      skipped: 2,
    });
    expect(await member.undo(first)).toEqual({ removed: 2, restored: 0, kept: 0 });
    expect(await account.read()).toMatchObject({ covered: [], mask: null, lastSyncAt: null });
    expect(await account.upload(ofx(PAY, KIOSK))).toMatchObject({ added: 2 });
    expect(await member.amounts()).toEqual([3000, -5]);
  });

  test("restores taken-over rows, dropped rows, pairs and refunds", async () => {
    const [member, card] = await withAccount("credit");
    const checking = await member.link();
    await checking.upload(csv([may(5), "CARD PAYMENT", -6000], [may(25), "ZORBLAX", 4000]));
    await card.send(
      { amount: -30, merchant: "Elm Diner", at: `${may(2)}T20:10:00Z` },
      { amount: -70, merchant: "Harbour Hotel", at: `${may(3)}T20:10:00Z` },
    );
    await member.call("POST", "/transactions", {
      amount: -12,
      date: may(7),
      merchant: "Aldi",
      accountId: card.id,
    });
    const snapshot = async () => (await member.rows()).map(({ updatedAt, ...row }) => row);
    const before = await snapshot();
    const imported = await card.upload(
      csv(
        [may(4), "ELM DINER 42", -3600],
        [may(6), "PAYMENT - THANK YOU", 6000],
        [may(8), "ALDI 0042", -1200],
        [may(20), "ZORBLAX", -4000],
      ),
    );
    expect(await member.amounts()).toEqual([-36, -60, 60, -12, -40, 40]);
    expect(await member.undo(imported)).toEqual({ removed: 2, restored: 3, kept: 0 });
    expect(await snapshot()).toEqual(before);
  });
});

test("a row that cannot be read stops the import, unless it is to be skipped", async () => {
  const [member, account] = await withAccount();
  const file = csv(PAY, ["2026-02-30", "GYM", -100], KIOSK);
  const route = `/linked-accounts/${account.id}/statements`;
  const { status, body } = await member.attempt("POST", route, Buffer.from(file));
  expect([status, body.field, await member.rows()]).toEqual([422, "unreadableRows", []]);
  expect(body.message).toMatch(/^Line 3: "2026-02-30"/);
  expect(await account.upload(file, "unreadableRows=skip")).toMatchObject({ added: 2 });
});
