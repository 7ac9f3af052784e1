import fc from "fast-check";
import { bookOf } from "../../../test/books.js";
import { bankAccount, TODAY } from "../../../test/budgetBooks.js";
import { diceFor } from "../../../test/lives/dice.js";
import { buy, money, steadyBook, steadyMonth } from "../../../test/insightBooks.js";
import { dayIn, monthsEndingWith, shiftDay, weekdayOf } from "../../../utils/calendar.js";
import {
  findingText,
  monthForChanges,
  repeatingCosts,
  spendingTimes,
  whatChanged,
} from "../../../utils/insights/index.js";

const june = (day) => dayIn("2026-06", day);
const MONTHS = monthsEndingWith("2026-06", 6);
const streaming = MONTHS.map((month) =>
  buy(dayIn(month, 7), month < "2026-06" ? 12_00 : 15_00, "Flix", "Subscriptions"),
);

function said(book, month = "2026-06") {
  const { findings, throughDay } = whatChanged(book, month, TODAY);
  return findings.map((finding) =>
    Object.values(findingText(finding, throughDay, money)).join(": "),
  );
}

describe("what changed", () => {
  test("says nothing of a steady month, running or closed", () => {
    expect(said(steadyBook())).toEqual([]);
    expect(said(steadyBook(), "2026-05")).toEqual([]);
  });

  test("more visits, said once and not again for the category", () => {
    const book = steadyBook(
      [5, 6, 10, 11, 15, 16].map((day) => buy(june(day), 20_00, "Elm Diner", "Dining")),
    );
    expect(said(book)).toEqual([
      "More visits to Elm Diner: $200, where $80 is usual by this point. 10 visits, against a usual 4.",
    ]);
  });

  function replacingJune(change) {
    const rows = MONTHS.flatMap(steadyMonth).filter(([date]) => date <= TODAY);
    const edited = rows.flatMap((each) => (each[0] >= june(1) ? change(each) : [each]));
    return bookOf(bankAccount(edited, { spans: [["2026-01-01", TODAY]] }));
  }

  test("dearer visits", () => {
    const book = replacingJune((each) => [each[2] === "Elm Diner" ? each.with(1, -55_00) : each]);
    expect(said(book)[0]).toMatch(
      /^Dearer visits at Elm Diner.*\$55.00 a visit, against a usual \$20.00/,
    );
  });

  test("a refund in earlier months does not make their visits look cheap", () => {
    const shoes = MONTHS.slice(0, 5).flatMap((month, at) => [
      buy(dayIn(month, 2 + ((at * 7) % 15)), 50_00 + at * 5_00, "Shoes", "Shopping"),
      buy(dayIn(month, 19), -45_00, "Shoes", "Shopping"),
    ]);
    const book = steadyBook([...shoes, buy(june(6), 300_00, "Shoes", "Shopping")]);
    expect(said(book)[0]).toContain("$300.00 a visit, against a usual $60.00");
  });

  test("a fall, but not rent that is late", () => {
    const book = replacingJune((each) => (/Greenway|Oak/.test(each[2]) ? [] : [each]));
    expect(said(book)).toEqual([
      "Groceries is $297 below usual: $0, where $297 is usual by this point.",
    ]);
  });

  test("a new merchant and a price rise, the weightier first", () => {
    const book = steadyBook([...streaming, buy(june(12), 240_00, "Kite Shop", "Shopping")]);
    expect(said(book)).toEqual([
      "Kite Shop is new: $240 in 1 visit, with none in the months before.",
      "Flix raised its price: From $12.00 to $15.00, which adds $36 a year.",
    ]);
  });

  test("a small sum at a new merchant is news only as a habit", () => {
    const visits = (...amounts) =>
      steadyBook(amounts.map((amount, at) => buy(june(3 + at), amount, "Kite Shop", "Shopping")));
    expect(said(visits(45_00))).toEqual([]);
    expect(said(visits(12_00, 15_00, 18_00))).toEqual([
      "Kite Shop is new: $45 in 3 visits, with none in the months before.",
    ]);
  });

  test("small purchases that add up", () => {
    const snacks = Array.from({ length: 15 }, (_, at) =>
      buy(june(at + 1), 4_00, `Kiosk ${at}`, ["Groceries", "Dining", "Shopping"][at % 3]),
    );
    expect(said(steadyBook(snacks)).join()).toContain("15 purchases under $5 came to $60");
  });

  describe("among purchases made at random", () => {
    // Merchant, category, the chance of a visit on any day, the median price and its spread.
    const SHOPS = [
      ["Market", "Groceries", 0.16, 80_00, 0.35],
      ["Corner", "Groceries", 0.25, 12_00, 0.6],
      ["Cafe", "Dining", 0.45, 5_00, 0.25],
      ["Noodles", "Dining", 0.12, 22_00, 0.4],
      ["Anchor", "Dining", 0.08, 35_00, 0.5],
      ["Depot", "Shopping", 0.14, 26_00, 0.9],
      ["Fuel", "Transport", 0.07, 45_00, 0.2],
      ["Metro", "Transport", 0.25, 3_00, 0.1],
      ["Roxy", "Entertainment", 0.04, 20_00, 0.4],
    ];
    const NOW_AND_THEN = Array.from({ length: 30 }, (_, at) => {
      const category = ["Shopping", "Groceries", "Health", "Entertainment"][at % 4];
      return [`Shop ${at}`, category, 0.2 / (at + 3), 15_00 + at * 1_00, 0.6];
    });
    const DAYS = Array.from({ length: 202 }, (_, age) => shiftDay(TODAY, -age));

    function purchasesOn(days, shops, dice) {
      return days.flatMap((day) =>
        shops
          .filter(([, , chance]) => dice.chance(chance))
          .map(([name, category, , median, spread]) =>
            buy(day, Math.round(dice.around(median, spread)), name, category),
          ),
      );
    }

    function monthsInHundredWithNews(extraDays, shops = SHOPS) {
      const dining = SHOPS.filter(([, category]) => category === "Dining");
      return Array.from({ length: 100 }, (_, seed) => diceFor(seed)).filter((dice) => {
        const rows = [...purchasesOn(DAYS, shops, dice), ...purchasesOn(extraDays, dining, dice)];
        return said(bookOf(bankAccount(rows))).length > 0;
      }).length;
    }

    test("seldom finds news", () => {
      expect(monthsInHundredWithNews([])).toBeLessThanOrEqual(4);
    });

    test("takes no first visit to a shop for news", () => {
      expect(monthsInHundredWithNews([], [...SHOPS, ...NOW_AND_THEN])).toBeLessThanOrEqual(4);
    });

    test("still finds dining out three times as often", () => {
      const thisMonth = DAYS.filter((day) => day >= june(1));
      expect(monthsInHundredWithNews([...thisMonth, ...thisMonth])).toBeGreaterThanOrEqual(95);
    });
  });

  test("nothing is new in a member's first months", () => {
    expect(whatChanged(steadyBook(), "2026-02", TODAY)).toMatchObject({
      canCompare: false,
      findings: [],
    });
  });

  test("talks of last month during this month's first week", () => {
    expect(monthForChanges(steadyBook([], june(4)), june(4))).toBe("2026-05");
    expect(monthForChanges(steadyBook([], june(7)), june(7))).toBe("2026-06");
  });
});

test("subscriptions have a monthly and a yearly cost, apart from household bills", () => {
  const { subscriptions, household } = repeatingCosts(steadyBook(streaming), TODAY);
  expect(subscriptions).toMatchObject({ monthlyCost: 15_00, yearlyCost: 180_00 });
  expect(subscriptions.lines[0].rise).toEqual({ from: 12_00, to: 15_00, date: june(7) });
  expect(household.lines).toMatchObject([
    { merchant: "Oak Lettings", monthlyCost: 1200_00, rise: null },
  ]);
});

test("the same cash taken out every month is no subscription", () => {
  const listed = (merchant) => {
    const rows = MONTHS.map((month) => buy(dayIn(month, 7), 100_00, merchant, "Other"));
    return repeatingCosts(steadyBook(rows), TODAY).subscriptions.lines.length;
  };
  expect([listed("Film Club"), listed("ATM")]).toEqual([1, 0]);
});

describe("when you spend", () => {
  const days = Array.from({ length: 70 }, (_, age) => shiftDay(TODAY, -age));
  const timesOf = (rows) => spendingTimes(bookOf(bankAccount(rows)), TODAY);

  test("averages over every covered day, and names a weekday that stands out", () => {
    const { weekday, payday, hour } = timesOf(
      days.map((day, at) =>
        buy(day, (weekdayOf(day) === 5 ? 60_00 : 10_00) + (at % 2), "Cafe", "Dining"),
      ),
    );
    expect(weekday.peak).toMatchObject({ name: "Saturdays", average: 60_01 });
    expect([payday.known, hour.known]).toEqual([false, false]);
  });

  test("counts a purchase on its own day, though the bank posts it later", () => {
    const postedLater = days.slice(2).map((day, at) =>
      buy(shiftDay(day, 2), (weekdayOf(day) === 5 ? 60_00 : 10_00) + (at % 2), "Cafe", "Dining", {
        postedAt: `${day}T15:00:00Z`,
        timeKnown: true,
      }),
    );
    expect(timesOf(postedLater).weekday.peak).toMatchObject({ name: "Saturdays" });
  });

  test("names the weekend when both its days are dear", () => {
    const rows = days.map((day) => buy(day, weekdayOf(day) >= 5 ? 60_00 : 10_00, "Cafe", "Dining"));
    expect(timesOf(rows).weekday.peak).toEqual({
      name: "Weekend days",
      average: 60_00,
      elsewhere: 10_00,
    });
  });

  test("counts days from pay, not from interest, and leaves rent out", () => {
    const interest = MONTHS.map((month) => [dayIn(month, 16), 2_00, "Interest"]);
    const [first] = spendingTimes(steadyBook(interest), TODAY).payday.buckets;
    expect(first).toMatchObject({ label: "0–2", spent: 381_21, average: 21_18 });
  });

  test("uses only real times, and needs 14 days of them", () => {
    const at = (day, timeKnown) => ({ postedAt: `${day}T22:30:00Z`, timeKnown });
    const { hour } = timesOf(
      days.map((day, age) => buy(day, 8_00, "Cafe", "Dining", at(day, age < 10))),
    );
    expect(hour.daysNeeded).toBe(4);
    expect(hour.buckets.map(({ spent }) => spent)).toEqual([0, 0, 0, 0, 0, 0, 0, 80_00]);
  });

  test("seldom finds a weekday in noise", () => {
    const amounts = fc.array(fc.noBias(fc.integer({ min: 1, max: 90_00 })), {
      minLength: 70,
      maxLength: 70,
    });
    const claims = fc
      .sample(amounts, { seed: 5, numRuns: 60 })
      .filter(
        (each) => timesOf(days.map((day, at) => buy(day, each[at], "Cafe", "Dining"))).weekday.peak,
      );
    expect(claims.length).toBeLessThanOrEqual(6);
  });
});
