import fc from "fast-check";
import { BUILT_IN_CATEGORIES, CATEGORY } from "../../constants/categories.js";
import { LIMITS } from "../../constants/limits.js";
import { describeMerchant } from "../../server/feed/merchants/index.js";
import { readList } from "../../server/feed/merchants/lists.js";
import { nameKey } from "../../server/feed/merchants/spelling.js";
import { merchantKey } from "../../utils/ledger/merchantKey.js";

const read = (descriptor, more) => describeMerchant({ descriptor, ...more });
const SEED = { seed: 5, numRuns: 300 };

describe("names and categories", () => {
  test.each([
    [
      "PURCHASE AUTHORIZED ON 03/09 OAK & EMBER GRILL TULSA OK S38406 CARD 7710",
      "Oak & Ember Grill",
      "Dining",
    ],
    ["CHECKCARD 0412 MILLBROOK PHARMACY #12 DAYTON OH", "Millbrook Pharmacy", "Health"],
    ["TST* JUNIPER - MIDTOWN 00421 ATLANTA GA", "Juniper", "Dining"],
    ["DBT CRD 0931 LANTERN DINER TULSA OK C#7710", "Lantern Diner", "Dining"],
    ["7710 09MAR26 CD , HEATH BAKERY , LEEDS GB", "Heath Bakery", "Dining"],
    ["VIS MOORSIDE PHARMACY LEEDS", "Moorside Pharmacy", "Health"],
    ["MOORSIDE PHARMACY LEEDS GB GOOGLE PAY 7710", "Moorside Pharmacy", "Health"],
    ["SP MOSSGROVE 8005550100 NY", "Mossgrove", "Shopping"],
    ["PAYPAL *DROPBOX 4025550100 CA", "Dropbox", "Subscriptions"],
    ["PAYPAL *88120045", "PayPal", "Other"],
    ["GOOGLE *YouTubePremium g.co/helppay", "YouTube Premium", "Subscriptions"],
    ["GOOGLE *Pocket Puzzles", "Google", "Subscriptions"],
    ["UBER   *EATS PENDING", "Uber Eats", "Dining"],
    ["CARD PAYMENT TO CARD FACTORY,3.49 GBP ON 02-05-2026", "Card Factory", "Shopping"],
    ["THE WILLOW TREE TEA HOUSESAN FRANCISCOCA", "The Willow Tree Tea House", "Dining"],
    ["BAYSIDE CYCLES PTY LTD GEELONG VI AUS Card xx2210", "Bayside Cycles", "Shopping"],
    ["Kartenzahlung LINDENAPOTHEKE//BREMEN/DE 2026-03-02T10:15", "Lindenapotheke", "Health"],
    ["PAIEMENT PAR CARTE X1180 BOUCHERIE MOREAU NANTES 14/02", "Boucherie Moreau", "Groceries"],
    ["/TRTP/SEPA INCASSO/NAME/Zonnedak Energie B.V./MARF/8841", "Zonnedak Energie", "Bills"],
    ["COMPRA TARJ. 4000XXXXXXXX1111 FARMACIA OLIVAR-SEVILLA", "Farmacia Olivar", "Health"],
    ["ORIG CO NAME:PINEHILL APARTMENTS ORIG ID:4400123", "Pinehill Apartments", "Housing"],
    ["THE CHEESECAKE FACTO 0113", "The Cheesecake Factory", "Dining"],
    ["GOLDEN LOTUS RESTAUR BOISE ID", "Golden Lotus Restaur", "Dining"],
    ["MCGREGOR'S BBQ 4471", "McGregor's BBQ", "Dining"],
    ["AUTOMATIC WITHDRAWAL, WATER BILL WEB(S )", "Water Bill", "Bills"],
    ["SCHEDULED PAYMENT TO OAK LETTINGS", "Oak Lettings", "Housing"],
    ["ELECTRONIC DEBIT RIVER TELECOM", "River Telecom", "Bills"],
    ["AUTOMATIC SLIMS BAR", "Automatic Slims Bar", "Dining"],
    ["FASTER PAYMENT TO PAUL", "Paul", "Other"],
    ["ZELLE PAYMENT TO COMCAST", "Comcast", "Bills"],
    ["PAYROLL NORTHWIND INC", "Northwind", "Other"],
    ["Gehalt Mai Nordlicht GmbH", "Nordlicht", "Other"],
    ["CULVERS OF DAYTON DAYTON OH", "Culver's", "Dining"],
    ["Adyen N.V.", "Adyen", "Other"],
    ["SALARY MARCH", "Salary", "Other"],
    ["BEST BUY00412345 YORK", "Best Buy", "Shopping"],
    ["[PR]ELM DINER 12", "Elm Diner", "Dining"],
    ["ＩＫＥＡ", "IKEA", "Shopping"],
    ["RENT MARCH 2026", "Rent", "Housing"],
    ["MONTHLY SERVICE FEE", "Monthly Service Fee", "Bills"],
    ["ATM WITHDRAWAL 0042 12 MILL RD", "ATM", "Other"],
    ["Пекарня Колос 004411", "Пекарня Колос", "Other"],
  ])("%s", (descriptor, merchant, category) => {
    expect(read(descriptor)).toMatchObject({ merchant, categoryId: CATEGORY[category] });
  });

  test.each([
    "Harbor Cafe",
    "Elm Diner",
    "Cafe Berlin",
    "Studio 54",
    "Smith, Jones & Co",
    "Mr Patel (plumber)",
    "Visa Office",
    "Shell Beach Cafe",
    "Target Archery",
    "Wendy's Flowers",
    "Maggie May",
    "Transfer to savings",
    "Café Müller",
  ])("leaves %s as it is", (name) => {
    expect(read(name).merchant).toBe(name);
  });

  test.each([
    ["Amazon", ["AMZN Mktp US*7Q1ZP04", "Amazon.co.uk*AB12C", "AMAZON EU SARL", "AMAZON REFUND"]],
    ["Marks & Spencer", ["MARKS AND SPENCER PLC", "MARKS&SPENCER 0412", "M&S 2210 LEEDS"]],
    ["Harbor Cafe", ["SQ *HARBOR CAFE Tacoma WA", "POS 04/11 HARBOR CAFE #2", "HARBOR CAFE LLC"]],
  ])("gives one name to the spellings of %s", (name, spellings) => {
    expect(spellings.map((spelling) => read(spelling).merchant)).toEqual(spellings.map(() => name));
  });

  test.each([
    ["OVERDRAFT FEE", "OVERDRAFT FEE REVERSAL"],
    ["MONTHLY SERVICE FEE", "REVERSAL: MONTHLY SERVICE FEE"],
    ["Late Fee", "Late Fee Waived"],
    ["Zorblax", "Zorblax Refund"],
    ["RIVER TELECOM", "RETURNED DIRECT DEBIT RIVER TELECOM"],
  ])("%s and %s have one name and category", (charge, reversal) => {
    expect(read(reversal)).toEqual({ ...read(charge), hint: "refund" });
  });

  test("keeps apart merchants that share a word", () => {
    const descriptors = [
      "SHELL OIL 5512",
      "SHELL BEACH CAFE 5512",
      "HILTON 0042",
      "ZELLE TO DANA HILTON",
      "SQ *HARBOR CAFE",
      "SQ *HARBOR BOOKS",
      "SMITH, ALEX",
      "SMITH, ROBIN",
      "WAL-MART #0412",
      "WALMART+ 0412",
      "UBER *TRIP",
      "UBER *EATS",
    ];
    const keys = new Set(descriptors.map((descriptor) => merchantKey(read(descriptor).merchant)));
    expect(keys.size).toBe(descriptors.length);
  });

  test("takes the name from the memo only when the descriptor has none", () => {
    expect(read("POS PURCHASE", { memo: "ELM DINER 0042" }).merchant).toBe("Elm Diner");
    expect(read("", { memo: "ELM DINER 0042" }).merchant).toBe("Elm Diner");
    expect(read("Harbor Cafe", { memo: "Lunch with Sam" }).merchant).toBe("Harbor Cafe");
    expect(read("").merchant).toBe("Unknown");
  });
});

test.each([
  [{ fileCategory: "Food & Drink", merchantCode: "5912" }, "Dining"],
  [{ fileCategory: "Auto:Insurance" }, "Bills"],
  [{ fileCategory: "Gas & Electric" }, "Bills"],
  [{ fileCategory: "General", merchantCode: "5912" }, "Health"],
  [{ merchantCode: 5462 }, "Dining"],
  [{ fileCategory: "constructor", merchantCode: "0000" }, "Groceries"],
])("the file's %j makes a supermarket's row %s", (more, category) => {
  expect(read("LIDL 0420", more).categoryId).toBe(CATEGORY[category]);
});

test.each([
  ["NORTHWIND PAYROLL PPD ID: 99120", "income"],
  ["Gehalt Mai Nordlicht GmbH", "income"],
  ["INTEREST PAID", "interest"],
  ["INTEREST CHARGE ON PURCHASES", "fee"],
  ["ONLINE TRANSFER TO CHK 4410", "transfer"],
  ["Transfer to Rainy Day Savings", "saving"],
  ["AUTOPAY PAYMENT - THANK YOU", "cardPayment"],
  ["ATM FEE REFUND", "refund"],
  ["RETURNED ITEM FEE", "fee"],
  ["TAX REFUND", "income"],
  ["CRAFTMART PAYOUT", "income"],
  ["OVERDRAFT TRANSFER FROM SAVINGS", "saving"],
  ["Withdrawal to Rainy Day Savings", "saving"],
  ["CONTRIBUTION ROTH IRA", "saving"],
  ["RETRAIT DAB 12/04", "cash"],
  ["CARD PAYMENT TO ELM DINER", null],
  ["PAYMENT RECEIVED FROM A PATEL", null],
  ["SUPER SAVER FOODS", null],
  ["COFFEE HOUSE", null],
])("%s hints at %s", (descriptor, hint) => {
  expect(read(descriptor).hint).toBe(hint);
});

test.each([
  ["IKEA", { bankType: "CARD_REFUND" }, "refund"],
  ["ZORBLAX", { bankType: "SRVCHG" }, "fee"],
  ["ZORBLAX", { bankType: "Transfer" }, null],
  ["ZORBLAX", { fileCategory: "Credit Card Payment" }, "cardPayment"],
  ["ZORBLAX", { fileCategory: "Payments and refunds" }, null],
  ["IKEA", { fileCategory: "Paycheck" }, "income"],
  ["OAK LETTINGS", { fileCategory: "Transfer" }, null],
])("%s filed with %j hints at %s", (descriptor, more, hint) => {
  expect(read(descriptor, more).hint).toBe(hint);
});

test("no spelling in the brand list belongs to two brands", () => {
  const keys = readList("brands")
    .flatMap(([, entries]) => entries)
    .flatMap((entry) => [...new Set(entry.split(" = ").map(nameKey))]);
  expect(keys.filter((key, index) => keys.indexOf(key) < index)).toEqual([]);
});

describe("for any text", () => {
  const piece = fc.oneof(
    fc.string({ unit: "binary", maxLength: 80 }),
    fc.constantFrom("POS", "SQ", "*", "THE", "12", "MAR", "0412", "LTD", "CA", "-", "/", "&", " "),
  );

  test("there is a name that fits and a built-in category", () => {
    const ids = BUILT_IN_CATEGORIES.map(({ id }) => id);
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
        const { merchant, categoryId } = read(pieces.join(" "));
        expect(merchant.trim()).not.toBe("");
        expect(merchant.length).toBeLessThanOrEqual(LIMITS.nameLength);
        expect(ids).toContain(categoryId);
      }),
      SEED,
    );
  });

  test("the bank's words, store number and town do not change the name", () => {
    const opening = fc.constantFrom("", "POS DEBIT ", "SQ *", "CARD PAYMENT TO ", "CB 14/02 ");
    const store = fc.oneof(
      fc.constant(""),
      fc.integer({ min: 100, max: 9e8 }).map((n) => ` ${n}`),
    );
    const town = fc.constantFrom("", " AUSTIN TX", " TORONTO ON", "  LEEDS  GBR", " SAN JOSE CA");
    fc.assert(
      fc.property(opening, store, town, (before, number, place) => {
        expect(read(`${before}COPPER KETTLE${number}${place}`).merchant).toBe("Copper Kettle");
      }),
      SEED,
    );
  });
});
