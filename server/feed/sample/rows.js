// The sample bank's rows. Each day is drawn from its own seed, so a day never changes once seen.
import { TZDate } from "@date-fns/tz";
import {
  dayIn,
  dayNumber,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from "../../../utils/calendar.js";
import { addTo } from "../../../utils/collections.js";
import { roundHalfAway } from "../../../utils/money.js";
import { isWrittenWhole } from "../statements/currencies.js";
import { CARD_PAYMENT, MONTHLY, PRICE_LEVELS, PURCHASES, SAVINGS_MOVE } from "./patterns.js";

const DAYS_TO_REFUND = 9;

/** Numbers from 0 up to 1, the same for the same day and stream. */
export function randomOn(day, stream = 0) {
  let state = Math.imul(dayNumber(day), 0x9e3779b1) ^ stream;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

/** From US prices to hundredths of the member's currency. */
export function pricesIn(currency) {
  const step = isWrittenWhole(currency) ? 100 : 1;
  return (amount) => roundHalfAway((amount * (PRICE_LEVELS[currency] ?? 1) * 100) / step) * step;
}

export function instantOn(day, hours, timezone) {
  const [year, month, date] = day.split("-").map(Number);
  const local = new TZDate(year, month - 1, date, 0, Math.floor(hours * 60), timezone);
  return new Date(local.getTime()).toISOString();
}

function purchasesOn(date, { price, timezone }) {
  const random = randomOn(date);
  const between = ([least, most], share) => least + (most - least) * share;
  return PURCHASES.flatMap(({ account, chance, hours, amounts, texts, refunded = 0 }) => {
    if (random() >= chance[Number(weekdayOf(date) >= 5)]) return [];
    const descriptor = texts[Math.floor(random() ** 1.7 * texts.length)];
    const amount = -price(between(amounts, random() ** 1.8));
    const at = instantOn(date, between(hours, random()), timezone);
    const purchase = { account, date, at, amount, descriptor };
    if (random() >= refunded) return [purchase];
    return [
      purchase,
      { account, date: shiftDay(date, DAYS_TO_REFUND), amount: -amount, descriptor },
    ];
  });
}

function standingOrdersOn(date, { price, start }) {
  const month = monthOf(date);
  const random = randomOn(date, 1);
  return MONTHLY.filter(({ day }) => dayIn(month, day) === date).map(
    ({ account, text, amount, rise, swing = 0 }) => {
      const current = rise && month >= shiftMonth(monthOf(start), rise[0]) ? rise[1] : amount;
      const varied = current * (1 + swing * (2 * random() - 1));
      return { account, date, amount: price(varied), descriptor: text };
    },
  );
}

function moveOn(date, { day, from, to }, account, amount) {
  if (dayIn(monthOf(date), day) !== date || !(amount > 0)) return [];
  return [
    { account: "checking", date, amount: -amount, descriptor: from },
    { account, date, amount, descriptor: to },
  ];
}

/** Every row from `start` on. Those of `through` and a few refunds lie in the future. */
export function sampleRows({ start, through, currency, timezone }) {
  const world = { start, timezone, price: pricesIn(currency) };
  const rows = [];
  const chargedIn = new Map();
  for (let date = start; date <= through; date = shiftDay(date, 1)) {
    const owed = chargedIn.get(shiftMonth(monthOf(date), -1));
    const charges = [...standingOrdersOn(date, world), ...purchasesOn(date, world)];
    for (const row of charges) {
      if (row.account === "credit") addTo(chargedIn, monthOf(row.date), -row.amount);
    }
    const ofDay = [
      ...charges,
      ...moveOn(date, SAVINGS_MOVE, "savings", world.price(SAVINGS_MOVE.amount)),
      ...moveOn(date, CARD_PAYMENT, "credit", owed),
    ];
    rows.push(...ofDay.map((row, index) => ({ ...row, externalId: `${date}-${index}` })));
  }
  return rows;
}
