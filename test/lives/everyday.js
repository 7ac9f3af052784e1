// The purchases of a simulated life. Several keep time or price, and none of them is a bill.
import { monthOf, shiftDay, weekdayOf } from "../../utils/calendar.js";
import { oncePerKey } from "../../utils/remember.js";

// `gap`: the least and most days between visits. `rate`: the chance of one on any day.
const HABITS = [
  ["Greenfield Market", "Groceries", { weekly: true, median: 85, spread: 0.3 }],
  ["Luigi's Pizza", "Dining", { share: 0.4, weekly: true, prices: [24.5] }],
  ["Northside Fuel", "Transport", { share: 0.6, gap: [10, 18], prices: [40, 40, 50, 50, 60] }],
  ["Clip Joint", "Other", { share: 0.7, gap: [24, 45], prices: [28] }],
  ["Cash Machine", "Other", { share: 0.5, gap: [8, 40], prices: [20, 40, 40, 60, 100] }],
  ["Wellway Pharmacy", "Health", { gap: [12, 70], median: 18, spread: 0.6 }],
  ["Bright Smile Dental", "Health", { share: 0.5, gap: [150, 400], prices: [95, 95, 180] }],
  ["Pawsome Pets", "Shopping", { share: 0.3, gap: [25, 38], prices: [42, 42, 42, 55.5] }],
  ["Bean There", "Dining", { share: 0.8, rate: 0.6, workdays: true, prices: [4.2, 4.2, 4.2, 7.1] }],
  ["Metro Transit", "Transport", { share: 0.5, rate: 0.25, prices: [2.9] }],
  ["Corner Shop", "Groceries", { rate: 0.25, median: 12, spread: 0.6 }],
  ["Noodle Bar", "Dining", { rate: 0.12, weekends: true, median: 22, spread: 0.4 }],
  ["The Anchor", "Dining", { rate: 0.08, weekends: true, median: 35, spread: 0.5 }],
  ["Everything Depot", "Shopping", { rate: 0.14, median: 26, spread: 0.9 }],
  ["Thread & Co", "Shopping", { rate: 0.03, weekends: true, median: 60, spread: 0.6 }],
  ["Orchard Store", "Subscriptions", { share: 0.5, rate: 0.02, prices: [0.99, 3.99, 4.99, 12.99] }],
  ["Roxy Cinema", "Entertainment", { rate: 0.04, weekends: true, prices: [13, 26] }],
  ["Skyhop Air", "Travel", { rate: 0.005, median: 320, spread: 0.5 }],
  ["Fixit Garage", "Other", { rate: 0.004, median: 280, spread: 0.7 }],
];

function visitDays({ weekly, gap, rate, workdays, weekends }, days, appetite, dice) {
  if (rate) {
    const weight = (day) => (weekdayOf(day) >= 4 && weekends ? 1.6 : weekends ? 0.55 : 1);
    return days.filter(
      (day) => !(workdays && weekdayOf(day) > 4) && dice.chance(rate * weight(day) * appetite(day)),
    );
  }
  const visits = [];
  for (
    let at = dice.whole(0, gap?.[1] ?? 6);
    at < days.length;
    at += weekly ? 7 : dice.whole(...gap)
  ) {
    if (!weekly) visits.push(days[at]);
    else if (dice.chance(0.92)) visits.push(shiftDay(days[at], dice.pick([0, 0, 0, 1])));
  }
  return visits;
}

/** Appetite differs by member and from month to month, and is higher in December. */
export function purchasesOf(dice, days) {
  const own = dice.around(1, 0.2);
  const ofMonth = oncePerKey((month) => dice.around(own, 0.18) * (month.endsWith("12") ? 1.3 : 1));
  const appetite = (day) => ofMonth(monthOf(day));
  return HABITS.filter(([, , habit]) => dice.chance(habit.share ?? 1)).flatMap(
    ([merchant, category, habit]) =>
      visitDays(habit, days, appetite, dice).flatMap((date) => {
        const price = habit.prices
          ? dice.pick(habit.prices)
          : dice.around(habit.median, habit.spread);
        const purchase = { date, amount: -Math.round(price * 100), merchant, category };
        const refund = { ...purchase, date: shiftDay(date, 9), amount: -purchase.amount };
        return category === "Shopping" && dice.chance(0.08) ? [purchase, refund] : [purchase];
      }),
  );
}
