import { CATEGORY } from "../../../constants/categories.js";
import { csv, withBankServer } from "../../../test/bankMember.js";

const { newMember, withAccount } = withBankServer();
const june = (day) => `2026-06-${String(day).padStart(2, "0")}`;
const countsAs = (row) => (row.transfer ? "transfer" : row.type);

/** Imports one file an account, in both orders, and expects what each row counts as. */
async function expectInEitherOrder(files, expected) {
  for (const ordered of [files, files.toReversed()]) {
    const member = await newMember();
    for (const [type, ...rows] of ordered) await (await member.link(type)).upload(csv(...rows));
    const rows = await member.rows();
    expect(rows.map((row) => `${countsAs(row)}${row.pairId ? " paired" : ""}`)).toEqual(expected);
  }
}

describe("moves", () => {
  const paired = (kind) => [`${kind} paired`, `${kind} paired`];
  test.each([
    [
      "a card payment",
      "checking",
      "CARD PAYMENT",
      "credit",
      "PAYMENT - THANK YOU",
      5,
      paired("transfer"),
    ],
    [
      "a shop's own card",
      "checking",
      "TARGET CARD SRVC",
      "credit",
      "PAYMENT",
      1,
      paired("transfer"),
    ],
    [
      "one five days late",
      "checking",
      "CARD PAYMENT",
      "credit",
      "AUTOPAY",
      6,
      ["expense", "transfer"],
    ],
    [
      "a supermarket's bank",
      "checking",
      "TESCO BANK 5186",
      "credit",
      "PAYMENT",
      2,
      paired("transfer"),
    ],
    [
      "a pot with a trade's name",
      "checking",
      "CAR FUND",
      "savings",
      "J MORROW CAR FUND",
      2,
      paired("saving"),
    ],
    [
      "a purchase and a deposit",
      "checking",
      "ALDI 0042",
      "savings",
      "DEPOSIT",
      2,
      ["expense", "saving"],
    ],
    [
      "a move by direct deposit",
      "savings",
      "WITHDRAWAL",
      "checking",
      "DIRECT DEPOSIT TRANSFER",
      2,
      paired("saving"),
    ],
    ["a move to savings", "checking", "TRANSFER 0042", "savings", "DEPOSIT", 2, paired("saving")],
    ["a withdrawal", "savings", "WITHDRAWAL", "checking", "TRANSFER IN", 2, paired("saving")],
    [
      "a move between checking accounts",
      "checking",
      "J MORROW",
      "checking",
      "J MORROW",
      2,
      paired("transfer"),
    ],
    [
      "a purchase and a refund",
      "checking",
      "GREEN GROCER",
      "credit",
      "SHOE BARN REFUND",
      2,
      ["expense", "expense"],
    ],
    [
      "a purchase and a card payment",
      "checking",
      "ALDI 0042",
      "credit",
      "PAYMENT - THANK YOU",
      2,
      ["expense", "transfer"],
    ],
    [
      "a card purchase and a deposit",
      "credit",
      "ZORBLAX",
      "checking",
      "DEPOSIT",
      2,
      ["expense", "income"],
    ],
    [
      "a transfer and pay",
      "savings",
      "TRANSFER OUT",
      "checking",
      "NORTHWIND PAYROLL",
      2,
      ["saving", "income"],
    ],
  ])("%s", (_, from, outText, to, inText, day, expected) =>
    expectInEitherOrder(
      [
        [from, [june(1), outText, -6000]],
        [to, [june(day), inText, 6000]],
      ],
      expected,
    ),
  );

  test("a refund of a purchase on the card is not the other side of anything", () =>
    expectInEitherOrder(
      [
        ["checking", [june(3), "QUUX", -6000]],
        ["credit", ["2026-02-01", "ZORBLAX", -6000], [june(4), "ZORBLAX", 6000]],
      ],
      ["expense", "expense", "expense"],
    ));

  test("the real payment replaces a likely one that came first", async () => {
    const [member, checking] = await withAccount();
    await (await member.link("credit")).upload(csv([june(3), "PAYMENT - THANK YOU", 6000]));
    await checking.upload(csv([june(2), "ZORBLAX", -6000]));
    await checking.upload(csv([june(5), "CREDIT CARD PAYMENT", -6000]));
    expect((await member.rows()).map(countsAs)).toEqual(["expense", "transfer", "transfer"]);
  });

  test("a move to savings that are not linked is still saving", () =>
    expectInEitherOrder([["checking", [june(1), "TRANSFER TO SAVINGS", -6000]]], ["saving"]));

  test("a withdrawal to an account that is not linked lowers savings", () =>
    expectInEitherOrder([["savings", [june(1), "WITHDRAWAL", -6000]]], ["saving"]));

  test("the member's unpairing and pairing both stay", async () => {
    const [member, checking] = await withAccount();
    const card = await member.link("credit");
    await checking.upload(csv([june(1), "CARD PAYMENT", -6000]));
    await card.upload(csv([june(2), "PAYMENT - THANK YOU", 6000]));
    await member.edit((await member.rows())[0], { transfer: false });
    await card.upload(csv([june(2), "PAYMENT - THANK YOU", 6000], [june(12), "ZORBLAX", 6000]));
    const [out, , late] = await member.rows();
    expect((await member.rows()).map(countsAs)).toEqual(["expense", "expense", "expense"]);
    await member.edit(out, { pairId: late.id });
    await card.upload(csv([june(1), "PAYMENT RECEIVED", 6000]));
    expect((await member.rows()).map((row) => row.pairId)).toEqual([late.id, null, null, out.id]);
  });

  test("deleting the card with its history makes the payment spending again", async () => {
    const [member, checking] = await withAccount();
    const card = await member.link("credit");
    await checking.upload(csv([june(1), "CARD PAYMENT", -6000]));
    await card.upload(csv([june(2), "PAYMENT - THANK YOU", 6000]));
    await member.call("DELETE", card.route);
    expect(await member.rows()).toMatchObject([{ transfer: false, pairId: null }]);
    expect(await member.list("imports")).toHaveLength(1);
  });
});

describe("money coming in", () => {
  test("from a merchant bought from a year ago is a refund, whichever file comes first", async () => {
    const files = [
      csv(["2025-06-02", "VOLT ELECTRONICS", -800_00]),
      csv([june(5), "VOLT ELECTRONICS", 800_00]),
    ];
    for (const ordered of [files, files.toReversed()]) {
      const [member, account] = await withAccount();
      for (const file of ordered) await account.upload(file);
      const [purchase, refund] = await member.rows();
      expect(refund).toMatchObject({ type: "expense", categoryId: purchase.categoryId });
    }
  });

  test("a refund takes the category that the member gave the purchase", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv(["2026-01-02", "ZORBLAX", -4000]));
    await member.edit((await member.rows())[0], { categoryId: CATEGORY.Health });
    await account.upload(csv([june(5), "ZORBLAX", 1500]));
    expect((await member.rows())[1]).toMatchObject({ type: "expense", category: "Health" });
  });

  test("a fee's reversal follows the fee into the category that the member gave it", async () => {
    const [member, account] = await withAccount();
    await account.upload(csv([june(2), "OVERDRAFT FEE", -3500]));
    await member.edit((await member.rows())[0], { categoryId: CATEGORY.Other });
    await account.upload(csv([june(5), "OVERDRAFT FEE REVERSAL", 3500]));
    expect((await member.rows())[1]).toMatchObject({ type: "expense", category: "Other" });
  });

  test("the file's type tells a refund with no purchase on record, and a card's payment", async () => {
    const [member, account] = await withAccount();
    const file = (line) => `Date,Description,Type,Amount\n${line}`;
    await account.upload(file(`${june(2)},ZORBLAX,Card refund,20.00`));
    await (await member.link("credit")).upload(file(`${june(3)},FIRST BANK,Payment,50.00`));
    expect((await member.rows()).map(countsAs)).toEqual(["expense", "transfer"]);
  });

  test("pay that is taken back lowers income", () =>
    expectInEitherOrder(
      [
        [
          "checking",
          [june(1), "NORTHWIND PAYROLL", 900_00],
          [june(3), "NORTHWIND PAYROLL REVERSAL", -900_00],
        ],
      ],
      ["income", "income"],
    ));

  test("pay from a place where the member shops is income", () =>
    expectInEitherOrder(
      [
        [
          "checking",
          [june(1), "WALMART", -900_00],
          [june(2), "WALMART PAYROLL", 800_00],
          [june(3), "NORTHWIND", -450],
          [june(4), "NORTHWIND", 3000_00],
        ],
      ],
      ["expense", "income", "expense", "income"],
    ));

  test("into a card it is never income, and into savings only interest is", () =>
    expectInEitherOrder(
      [
        ["credit", [june(1), "CASH BACK REWARD", 1200], [june(2), "INTEREST", 100]],
        ["savings", [june(3), "INTEREST PAID", 300], [june(4), "DEPOSIT", 50_00]],
      ],
      ["expense", "expense", "income", "saving"],
    ));
});

test("a rule comes before a past choice, and that before the file's own category", async () => {
  const [member, account] = await withAccount();
  const pets = await member.call("POST", "/categories", { name: "Pets" });
  const upload = (date) =>
    account.upload(`Date,Description,Category,Amount\n${date},ZORBLAX,pets,-5.00`);
  const latest = async () => (await member.rows()).at(-1);
  await upload("2025-01-01");
  expect((await latest()).categoryId).toBe(pets.id);
  await member.edit(await latest(), { categoryId: CATEGORY.Health });
  await upload("2026-01-01");
  expect(await latest()).toMatchObject({ category: "Health", categoryUserSet: false });
  await member.call("POST", "/merchant-rules", {
    merchant: "Zorblax",
    renameTo: "Vet",
    categoryId: CATEGORY.Bills,
  });
  await upload(june(1));
  expect(await latest()).toMatchObject({ category: "Bills", merchant: "Vet" });
});

test("a file's split is kept", async () => {
  const [member, account] = await withAccount();
  await account.upload(
    `!Type:Bank\nD${june(1)}\nT-50.00\nPZORBLAX\nSGroceries\n$-30.00\nSHealth\n$-20.00\n^\n`,
  );
  expect((await member.rows())[0].splits).toEqual([
    { categoryId: CATEGORY.Groceries, amount: -30 },
    { categoryId: CATEGORY.Health, amount: -20 },
  ]);
});
