// The bills of a simulated life. Each payment carries the name of its bill, as the truth to score.
import { cyclesAfter } from "../../utils/bills/cadences.js";
import { monthOf, shiftDay, weekdayOf } from "../../utils/calendar.js";

// `share`: how many members have it. `varies`: the spread of its amount. `late`: days it may slip.
const KINDS = [
  ["Oakwood Lettings", "Housing", "monthly", 1250, { share: 1, bank: true, late: 2, early: 3 }],
  [
    "City Power",
    "Bills",
    "monthly",
    85,
    { share: 0.9, bank: true, varies: 0.12, seasonal: 0.35, late: 3 },
  ],
  ["Valley Water", "Bills", "quarterly", 110, { share: 0.5, bank: true, varies: 0.15, late: 5 }],
  ["Fibreline", "Bills", "monthly", 55, { share: 0.8, bank: true }],
  ["Tern Mobile", "Bills", "monthly", 32, { share: 0.9, varies: 0.06, late: 1 }],
  ["Kestrel Finance", "Other", "monthly", 240, { share: 0.35, bank: true }],
  ["Streamhouse", "Subscriptions", "monthly", 15.5, { share: 0.8, late: 1 }],
  ["Paper Planes Cloud", "Other", "monthly", 8, { share: 0.3, varies: 0.015, late: 1 }],
  ["Orchard Store", "Subscriptions", "monthly", 3, { share: 0.6, late: 1 }],
  ["Orchard Store", "Subscriptions", "monthly", 11, { share: 0.6, late: 1 }],
  ["Everything Depot", "Shopping", "monthly", 15, { share: 0.5, late: 2 }],
  [
    "Ironworks Gym",
    "Health",
    ["monthly", "fortnightly", "four_weekly"],
    35,
    { share: 0.5, bank: true },
  ],
  [
    "Sparkle Cleaning",
    "Other",
    ["weekly", "fortnightly"],
    40,
    { share: 0.3, late: 1, skips: 0.12 },
  ],
  ["Little Acorns", "Other", "weekly", 70, { share: 0.15, bank: true, varies: 0.08, skips: 0.08 }],
  ["Metro Transit", "Transport", "monthly", 90, { share: 0.25, late: 2, early: 2, skips: 0.08 }],
  ["Harbour Insurance", "Bills", "yearly", 520, { share: 0.6, bank: true, varies: 0.08, late: 4 }],
  ["Namekeeper", "Other", "yearly", 18, { share: 0.3, late: 2 }],
];

function onBankDay(day, direction) {
  return weekdayOf(day) < 5 ? day : onBankDay(shiftDay(day, direction), direction);
}

function paymentsOf(bill, traits, dice) {
  const { varies = 0, seasonal = 0, late = 0, early = 0, skips = 0.02, bank } = traits;
  const payments = [];
  let price = bill.price;
  let risesOn = shiftDay(bill.from, dice.whole(30, 500));
  for (let cycle = 0; cyclesAfter(bill.from, bill.cadence, cycle) <= bill.until; cycle += 1) {
    const due = cyclesAfter(bill.from, bill.cadence, cycle);
    if (due >= risesOn) {
      price = Math.round(price * (1 + dice.whole(3, bill.category === "Housing" ? 7 : 20) / 100));
      risesOn = shiftDay(due, dice.whole(300, 600));
    }
    if (bill.category !== "Housing" && dice.chance(skips)) continue;
    const slip =
      dice.chance(0.04) && !bill.cadence.endsWith("tly") && bill.cadence !== "weekly"
        ? dice.whole(4, 8)
        : dice.whole(-early, late);
    const day = shiftDay(due, slip);
    const winter = 1 + seasonal * Math.cos(((Number(monthOf(due).slice(5)) - 1) * Math.PI) / 6);
    payments.push({
      date: bank ? onBankDay(day, 1) : day,
      amount: -Math.round(dice.around(price * winter, varies)),
      merchant: bill.merchant,
      category: bill.category,
      bill: bill.name,
    });
  }
  return payments;
}

/** `{ bills, payments }`. One bill in five starts late, and one in five stops. */
export function obligationsOf(dice, from, dayCount) {
  const bills = [];
  const payments = [];
  KINDS.forEach(([merchant, category, cadences, median, traits], index) => {
    if (!dice.chance(traits.share)) return;
    const cadence = dice.pick([cadences].flat());
    const lasting = category === "Housing";
    const start = !lasting && dice.chance(0.2) ? dice.whole(0, dayCount) : 0;
    const end = !lasting && dice.chance(0.2) ? dice.whole(start, dayCount) : dayCount;
    const phase = dice.whole(0, { yearly: 364, quarterly: 90 }[cadence] ?? 30);
    // Rent is due around the month's edge, where early and late payments change month.
    const first = lasting
      ? shiftDay(from, dice.pick([0, 0, 2, 24, 27, 30]))
      : shiftDay(from, start + phase);
    const bill = {
      name: `${merchant} ${index}`,
      merchant,
      category,
      cadence,
      price: Math.round(dice.around(median, 0.2)) * 100 - (category === "Subscriptions" ? 1 : 0),
      from: first,
      until: shiftDay(from, end),
    };
    bills.push(bill);
    payments.push(...paymentsOf(bill, traits, dice));
  });
  return { bills, payments };
}
