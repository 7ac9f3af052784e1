import { CATEGORY } from "../../../constants/categories.js";
import { csv, ofx, withBankServer } from "../../../test/bankMember.js";

const { withAccount } = withBankServer();
const may = (day) => `2026-05-${String(day).padStart(2, "0")}`;
const tap = (day, amount, merchant, more) => ({
  amount,
  merchant,
  at: `${may(day)}T21:40:00Z`,
  ...more,
});

describe("ids", () => {
  test("an id sent twice is one row, in one delivery or months apart", async () => {
    const [member, account] = await withAccount();
    const row = { externalId: "t1", amount: -8, merchant: "KIOSK", date: "2026-01-03" };
    expect(await account.send(row, row)).toEqual({ added: 1, updated: 0, skipped: 1 });
    expect(await account.send({ ...row, date: may(3) })).toMatchObject({ updated: 1 });
    expect(await member.rows()).toMatchObject([{ externalId: "t1", date: may(3) }]);
  });

  test("the same id in two accounts is two rows", async () => {
    const [member, account] = await withAccount();
    for (const each of [account, await member.link()])
      await each.upload(ofx([may(2), "KIOSK", -500, "a"]));
    expect(await member.amounts()).toEqual([-5, -5]);
  });

  test("one id on rows that differ loses none, and a later file adds only what is new", async () => {
    const [member, account] = await withAccount();
    const rows = [
      [may(2), "KIOSK", -500, "7"],
      [may(2), "BAKERY", -1200, "7"],
      [may(3), "KIOSK", -500, "7"],
    ];
    await account.upload(ofx(rows[0]));
    await account.upload(ofx(rows[0], rows[1]));
    await account.upload(ofx(...rows));
    expect(await member.amounts()).toEqual([-12, -5, -5]);
    expect(new Set((await member.rows()).map((row) => row.externalId)).size).toBe(3);
  });

  test("a bank that numbers each file from 1 loses no row and repeats none", async () => {
    const [member, account] = await withAccount();
    const [march, april, june] = ["03", "04", "06"].map((month) => [
      [`2026-${month}-01`, "RENT", -900_00],
      [`2026-${month}-09`, "GYM", -30_00],
    ]);
    for (const rows of [march, june, [...march, ...april], [...april, ...june]]) {
      await account.upload(ofx(...rows));
    }
    expect(await member.amounts()).toEqual([-900, -30, -900, -30, -900, -30]);
  });

  test("a bank that gives new ids with each download repeats no row", async () => {
    const [member, account] = await withAccount();
    const file = (mark) =>
      ofx([may(2), "KIOSK", -500, `${mark}1`], [may(5), "GYM", -3000, `${mark}2`]);
    await account.upload(file("a"));
    expect(await account.upload(file("b"))).toMatchObject({ added: 0 });
    expect(await member.amounts()).toEqual([-5, -30]);
  });

  test("identical fares are kept apart by their ids, or by their number", async () => {
    const [member, account] = await withAccount();
    for (const id of ["a", "b"]) await account.upload(ofx([may(2), "CITY TRAM", -310, id]));
    const fare = [may(2), "CITY TRAM", -310];
    expect(await account.upload(csv(fare, fare))).toMatchObject({ added: 0, skipped: 2 });
    expect(await account.upload(csv(fare, fare, fare))).toMatchObject({ added: 1, skipped: 2 });
    expect(await member.amounts()).toHaveLength(3);
  });

  test("the bank's correction holds, even when the old file comes again", async () => {
    const [member, account] = await withAccount();
    await account.upload(ofx([may(2), "GARAGE", -4000, "g"]));
    await account.upload(ofx([may(2), "GARAGE", -4400, "g"]));
    await account.upload(ofx([may(2), "GARAGE", -4000, "g"], [may(3), "KIOSK", -100, "k"]));
    expect(await member.amounts()).toEqual([-44, -1]);
  });
});

describe("pending to posted", () => {
  test("keeps the member's choices and the time, and answers to both ids", async () => {
    const [member, account] = await withAccount();
    const held = tap(10, -30, "Elm Diner", { externalId: "p1" });
    await account.send(held);
    const chosen = {
      note: "birthday",
      merchant: "Elm",
      categoryId: CATEGORY.Travel,
      excluded: true,
      splits: [{ categoryId: CATEGORY.Health, amount: -5 }],
    };
    const { id } = await member.edit((await member.rows())[0], chosen);
    const posted = await account.upload(ofx([may(17), "ELM DINER 0042 ELMTON", -3600, "b9"]));
    expect(posted).toMatchObject({ added: 0, updated: 1 });
    expect(await account.send(held)).toMatchObject({ skipped: 1 });
    const fromBank = { amount: -36, date: may(17), pending: false, externalId: "b9" };
    const time = { timeKnown: true, postedAt: `${may(10)}T21:40:00.000Z` };
    expect(await member.rows()).toMatchObject([{ id, ...chosen, ...fromBank, ...time }]);
  });

  test.each([
    ["a small hold", -1, [may(12), "SHELL OIL 5744", -5240], [-52.4]],
    ["a large hold", -100, [may(12), "SHELL OIL 5744", -1820], [-18.2]],
    ["another merchant", -40, [may(11), "CORNER BAKERY", -4000], [-40, -40]],
    ["a refund", -40, [may(11), "SHELL OIL 5744", 4000], [-40, 40]],
    ["eight days later", -40, [may(18), "SHELL OIL 5744", -4000], [-40, -40]],
    ["the day before", -40, [may(9), "SHELL OIL 5744", -4000], [-40, -40]],
  ])("%s, whichever arrives first", async (_, amount, posted, expected) => {
    for (const order of ["slice", "toReversed"]) {
      const [member, account] = await withAccount();
      const steps = [
        () => account.send(tap(10, amount, "Shell")),
        () => account.upload(csv(posted)),
      ];
      for (const step of steps[order]()) await step();
      expect(await member.amounts()).toEqual(expected);
    }
  });

  test.each([
    ["The Blue Heron", 11, "CKE*BLUE HERON TAPROOM"],
    ["Nonna Rosa Osteria", 11, "TST* NONNA ROSAS - DOWNTOWN"],
    ["Bäckerei Müller", 11, "BAECKEREI MUELLER FIL 3"],
    ["Salt & Smoke", 11, "SALT AND SMOKE BBQ"],
    ["Elm Diner", 9, "ELM DINER"],
  ])("a tap at %s is the row of the %ith, %s, whichever arrives first", async (name, day, text) => {
    for (const order of ["slice", "toReversed"]) {
      const [member, account] = await withAccount();
      const file = csv([may(1), "KIOSK", -100], [may(day), text, -2000], [may(14), "KIOSK", -200]);
      const steps = [() => account.send(tap(10, -20, name)), () => account.upload(file)];
      for (const step of steps[order]()) await step();
      expect(await member.amounts()).toEqual([-1, -20, -2]);
    }
  });

  test("the exact amount wins, then the likely tip", async () => {
    const [member, account] = await withAccount();
    await account.send(tap(10, -30, "Elm Diner"), tap(11, -8, "Elm Diner"));
    await account.upload(
      csv(...[-300, -800, -3600].map((amount) => [may(12), "ELM DINER", amount])),
    );
    const times = (await member.rows()).map((row) => row.timeKnown && row.postedAt.slice(0, 10));
    expect(times).toEqual([may(10), may(11), false]);
  });

  test("a run of daily coffees posts in step", async () => {
    const [member, account] = await withAccount();
    const days = Array.from({ length: 15 }, (_, index) => index + 1);
    await account.send(...days.map((day) => tap(day, -4.5, "Juniper Coffee")));
    await account.upload(csv(...days.map((day) => [may(day + 2), "SQ *JUNIPER COFFEE", -450])));
    const rows = (await member.rows()).map((row) => [row.postedAt.slice(0, 10), row.date]);
    expect(rows).toEqual(days.map((day) => [may(day), may(day + 2)]));
  });

  test("a tap after the statement was imported is another purchase", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv(["2026-06-15", "JUNIPER COFFEE", -450]));
    await account.send({ amount: -4.5, merchant: "Juniper Coffee", at: "2026-06-15T16:30:00Z" });
    expect(await member.amounts()).toHaveLength(2);
  });

  test("a tap, the bank's pending row and its posted row are one", async () => {
    const [member, account] = await withAccount();
    const file = (line) => `Date,Description,Amount,Status\n${line}\n`;
    await account.send(tap(10, -30, "Elm Diner"));
    await account.upload(file(`${may(11)},ELM DINER 42,-30.00,Pending`));
    await account.upload(file(`${may(13)},ELM DINER 42 ELMTON,-36.00,Posted`));
    expect(await member.rows()).toMatchObject([{ amount: -36, pending: false, timeKnown: true }]);
  });

  test("a statement that passes it by ten days drops it, in its own account only", async () => {
    const [member, account] = await withAccount();
    await account.send(
      { ...tap(1, -70, "Harbour Hotel"), at: "2026-01-04T10:10:00Z" },
      tap(10, -9, "Elm Diner"),
    );
    await (await member.link("credit")).upload(csv([may(30), "KIOSK", -300]));
    await account.upload(csv([may(19), "KIOSK", -100]));
    expect(await member.amounts()).toEqual([-9, -1, -3]);
    await account.upload(csv([may(20), "KIOSK", -200]));
    expect(await member.amounts()).toEqual([-1, -2, -3]);
  });

  test("a tap that comes after statements have listed its ten days is not kept", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv([may(5), "KIOSK", -100], [may(20), "KIOSK", -200]));
    const taps = [4, 10, 11].map((day) => tap(day, -day, "Harbour Hotel"));
    expect(await account.send(...taps)).toMatchObject({ added: 2, skipped: 1 });
    expect(await member.amounts()).toEqual([-4, -1, -11, -2]);
  });

  test("an old file does not bring back a pending row that never posted", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv([may(25), "KIOSK", -100]));
    await account.upload(`Date,Description,Amount,Status\n${may(2)},HOTEL,-70.00,Pending\n`);
    expect(await member.amounts()).toEqual([-1]);
  });
});

describe("two sources", () => {
  test("matching is one to one, and never across merchants", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv([may(4), "HARBOR MARKET", -500], [may(4), "HARBOR CAFE", -500]));
    const file = ofx(
      [may(4), "HARBOR MARKET 12", -500],
      [may(4), "HARBOR MARKET 12", -500],
      [may(4), "HARBOR BOOKS", -500],
    );
    expect(await account.upload(file)).toMatchObject({ added: 2 });
    expect(await member.amounts()).toHaveLength(4);
  });

  test("files dated by purchase and by posting agree, daily fares included", async () => {
    const [member, account] = await withAccount();
    const rows = (lag) => [
      ...Array.from({ length: 12 }, (_, index) => [may(1 + index + lag), "CITY TRAM", -310]),
      [may(5 + lag), "VOLT ELECTRONICS", -8000],
    ];
    await account.upload(csv(...rows(0)));
    expect(await account.upload(ofx(...rows(2)))).toMatchObject({ added: 0 });
    expect(await member.amounts()).toHaveLength(13);
  });

  test("the purchase's day wins over the posting day, whichever file comes first", async () => {
    const around = [
      [may(20), "KIOSK", -100],
      ["2026-06-09", "KIOSK", -200],
    ];
    const files = [
      csv(...around, [may(31), "VOLT ELECTRONICS", -8000]),
      ofx(...around, ["2026-06-02", "VOLT ELECTRONICS", -8000]),
    ];
    for (const [first, second] of [files, files.toReversed()]) {
      const [member, account] = await withAccount();
      const dayOfPurchase = async () => (await member.rows())[1].date;
      await account.upload(first);
      const alone = await dayOfPurchase();
      const imported = await account.upload(second);
      expect([await member.amounts(), await dayOfPurchase()]).toEqual([[-1, -80, -2], may(31)]);
      await member.undo(imported);
      expect(await dayOfPurchase()).toBe(alone);
    }
  });

  test("tomorrow's fare in another format is another fare", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv([may(1), "KIOSK", -100], [may(10), "CITY TRAM", -310]));
    await account.upload(ofx([may(11), "CITY TRAM 01", -310], [may(20), "KIOSK", -200]));
    expect(await member.amounts()).toEqual([-1, -3.1, -3.1, -2]);
  });

  test("the bank takes over a manual entry in that account before one without", async () => {
    const [member, account] = await withAccount();
    const entry = { amount: -20, date: may(4), merchant: "Elm Diner", note: "lunch" };
    const { id } = await member.call("POST", "/transactions", { ...entry, accountId: account.id });
    await member.call("POST", "/transactions", entry);
    await account.upload(csv([may(6), "ELM DINER 0042", -2000]));
    const taken = { id, source: "feed", note: "lunch", merchant: "Elm Diner" };
    expect(await member.rows()).toMatchObject([{ source: "manual", accountId: null }, taken]);
  });

  test("what was typed before linking is not counted twice, and an undo gives it back", async () => {
    const [member, account] = await withAccount();
    const typed = { amount: -20, date: may(4), merchant: "Elm Diner" };
    const { id } = await member.call("POST", "/transactions", typed);
    const imported = await account.upload(csv([may(6), "ELM DINER 0042", -2000]));
    expect(await member.rows()).toMatchObject([{ id, source: "feed", accountId: account.id }]);
    await member.undo(imported);
    expect(await member.rows()).toMatchObject([{ ...typed, source: "manual", accountId: null }]);
  });

  test("an entry marked as cash is never taken over", async () => {
    const [member, account] = await withAccount();
    const typed = { amount: -20, date: may(4), merchant: "Elm Diner", cash: true };
    await member.call("POST", "/transactions", typed);
    await account.upload(csv([may(5), "ELM DINER 0042", -2000]));
    expect(await member.rows()).toMatchObject([typed, { source: "feed" }]);
  });

  test("an entry without an account stays apart from the same purchase six days later", async () => {
    const [member, account] = await withAccount();
    await member.call("POST", "/transactions", {
      amount: -20,
      date: may(4),
      merchant: "Elm Diner",
    });
    await account.upload(csv([may(10), "ELM DINER 0042", -2000]));
    expect(await member.amounts()).toEqual([-20, -20]);
  });

  test("thousands of equal amounts on one day match one to one", async () => {
    const [, account] = await withAccount();
    const rows = Array.from({ length: 1500 }, (_, index) => [
      may(4),
      index % 2 ? "TRAM" : "FERRY",
      -310,
    ]);
    await account.upload(csv(...rows.slice(100)));
    expect(await account.upload(ofx(...rows))).toMatchObject({ added: 100, skipped: 1400 });
  });
});
