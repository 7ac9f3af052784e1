// What stands out in a month against the member's usual one. Every month is cut at the same day, and
// bills are left out of the comparisons, since one paid a day late would look like news.
import { dayOfMonth, monthOf, monthsEndingWith, shiftMonth } from "../calendar.js";
import { ascending, medianOf } from "../collections.js";
import { partsOf } from "../ledger/counting.js";
import { roundHalfAway } from "../money.js";
import { comparisonFor, latestMonth, monthExtent } from "./history.js";
import { isBeyondChance } from "./beyondChance.js";
import { categoryLabel } from "./rankings.js";
import { averageVisit, byMerchant, spendingRows, spentIn, totalOf, visitsOf } from "./spending.js";
import { priceRiseOf, runningRepeats } from "./subscriptions.js";

const MOST_FINDINGS = 5;
const LEAST_DAYS = 7;
const LEAST_USUAL_MONTHS = 2;
// Shares of a usual month's everyday spending, so that they hold in any currency and for any means.
const WORTH_SAYING = 0.03;
const NEW_HABIT = 0.05;
const NEW_SPLURGE = 0.15;
const LARGE_RISE = 0.1;
const SMALL_PURCHASE = 0.007;
const SMALL_ONES_TOGETHER = 0.08;
const LEAST_SMALL_PURCHASES = 10;
const REGULAR_VISITS = 3;
/** The share of a wider change that a merchant must account for to replace it. */
const EXPLAINED = 0.6;

/** One subject over the compared months. `rowsIn(month)` gives all its rows of a month. */
function measure({ month, usualMonths, throughDay }, rowsIn, categoryId = null) {
  const history = [...usualMonths, month].map((each) => {
    const allRows = rowsIn(each);
    const rows = throughDay ? allRows.filter((row) => dayOfMonth(row.date) <= throughDay) : allRows;
    return { month: each, allRows, rows, spent: totalOf(rows, categoryId), visits: visitsOf(rows) };
  });
  const earlier = history.slice(0, -1);
  const usualOf = (field) => roundHalfAway(medianOf(earlier.map((each) => each[field])) || 0);
  const { spent, visits, rows } = history.at(-1);
  const price = averageVisit(rows, categoryId);
  const usual = {
    spent: usualOf("spent"),
    visits: usualOf("visits"),
    price: averageVisit(
      earlier.flatMap((each) => each.rows),
      categoryId,
    ),
  };
  return { categoryId, history, spent, visits, price, usual, change: spent - usual.spent };
}

/** "visits" or "price", whichever moved further with the change, or null where neither did. */
function causeOf({ visits, price, usual, change }) {
  if (visits === 0 || usual.visits === 0) return null;
  const along = (now, before) => Math.sign(change) * Math.log(now / before);
  const [byVisits, byPrice] = [along(visits, usual.visits), along(price, usual.price)];
  if (Math.max(byVisits, byPrice) <= 0) return null;
  return byVisits >= byPrice ? "visits" : "price";
}

function mover(kind, key, name, measured) {
  const weight = Math.abs(measured.change);
  return { id: `${kind}-${key}`, kind, name, weight, cause: causeOf(measured), ...measured };
}

function categoryMovers(frame) {
  const { book, month, usualMonths, rowsIn } = frame;
  const parts = [...usualMonths, month].flatMap((each) => rowsIn(each).flatMap(partsOf));
  return [...new Set(parts.map((part) => part.categoryId))].flatMap((categoryId) => {
    const measured = measure(frame, (each) => rowsIn(each, { categoryId }), categoryId);
    if (!isBeyondChance(measured, frame)) return [];
    const hasBills = measured.spent !== frame.allSpentIn(categoryId);
    return {
      ...mover("category", categoryId, categoryLabel(book, categoryId), measured),
      hasBills,
    };
  });
}

function merchantMovers(frame) {
  const { book, today, month, least, rowsIn } = frame;
  const yearBefore = monthsEndingWith(shiftMonth(month, -1), 12);
  const worthALook = byMerchant(frame.soFar).filter(({ spent }) => spent >= least);
  return worthALook.flatMap(({ key, name }) => {
    const scope = { merchant: name };
    const measured = measure(frame, (each) => rowsIn(each, scope));
    if (yearBefore.every((each) => spendingRows(book, each, today, scope).length === 0)) {
      // Every month has a first visit somewhere, so it takes a new habit or a large sum.
      const leastSpent =
        frame.scale * (measured.visits >= REGULAR_VISITS ? NEW_HABIT : NEW_SPLURGE);
      if (measured.spent < leastSpent) return [];
      return { ...mover("newMerchant", key, name, measured), weight: measured.spent * 0.9 };
    }
    // Among many merchants some always rise by chance, so it takes a regular or a large rise.
    const { change, usual } = measured;
    const leastVisits = change >= frame.scale * LARGE_RISE ? 1 : REGULAR_VISITS;
    const rose = change > 0 && usual.visits >= leastVisits && isBeyondChance(measured, frame);
    return rose ? mover("merchant", key, name, measured) : [];
  });
}

function priceRises({ book, today, month, usualMonths }) {
  return runningRepeats(book, today).flatMap((repeat) => {
    const payments = repeat.payments.filter((row) => monthOf(row.date) <= month);
    const rise = payments.length > 0 && priceRiseOf({ payments });
    if (!rise || monthOf(rise.date) !== month) return [];
    const yearly = ((rise.to - rise.from) * repeat.yearlyCost) / repeat.amount;
    const paidIn = (each) => payments.filter((row) => monthOf(row.date) === each).reverse();
    const earlier = [...new Set(payments.map((row) => monthOf(row.date)))].slice(0, -1);
    const shown = earlier.slice(-Math.max(LEAST_USUAL_MONTHS, usualMonths.length));
    const measured = measure({ month, usualMonths: shown }, paidIn);
    // It will be paid again and again, so it ranks by what it adds in a year.
    return {
      ...mover("priceRise", repeat.key, repeat.merchant, measured),
      rise,
      yearly,
      weight: yearly,
    };
  });
}

/** The nearest of 1, 2, 5, 10, 20, 50 and so on. */
function roundFigure(amount) {
  const power = 10 ** Math.floor(Math.log10(Math.max(100, amount)));
  const off = (figure) => Math.abs(Math.log(figure / Math.max(100, amount)));
  return [1, 2, 5, 10].map((step) => step * power).sort((a, b) => off(a) - off(b))[0];
}

function smallPurchases(frame) {
  const under = roundFigure(frame.scale * SMALL_PURCHASE);
  const isSmall = (row) => row.amount < 0 && -row.amount < under;
  const measured = measure(frame, (each) => frame.rowsIn(each).filter(isSmall));
  const addsUp = measured.spent >= totalOf(frame.soFar) * SMALL_ONES_TOGETHER;
  if (measured.visits < LEAST_SMALL_PURCHASES || !addsUp) return [];
  if (frame.canCompare && !(measured.change > 0 && isBeyondChance(measured, frame))) return [];
  return [{ ...mover("small", "purchases", "Small purchases", measured), under }];
}

// Findings that rest on mostly the same money are one piece of news, and the narrower says it better.
function withoutEchoes(findings) {
  const rowsOf = (finding) => finding.history.at(-1).rows;
  const explains = (narrow, wide) => {
    const shared = rowsOf(narrow).filter((row) => rowsOf(wide).includes(row));
    const isInside = shared.length * 2 > rowsOf(narrow).length;
    return isInside && narrow.change / wide.change >= EXPLAINED;
  };
  const isWide = ({ kind }) => kind === "category" || kind === "small";
  return findings.filter(
    (wide) => !isWide(wide) || !findings.some((other) => !isWide(other) && explains(other, wide)),
  );
}

/** The month to talk about: the latest, or the one before while the latest is under a week old. */
export function monthForChanges(book, today) {
  const month = latestMonth(book, today);
  const { through } = monthExtent(book, month, today);
  const before = shiftMonth(month, -1);
  const tooEarly = through && dayOfMonth(through) < LEAST_DAYS;
  return tooEarly && monthExtent(book, before, today).state !== "gap" ? before : month;
}

/** `{ month, throughDay, canCompare, findings }`, with the weightiest finding first. */
export function whatChanged(book, month, today) {
  const { throughDay, months } = comparisonFor(book, month, today);
  const canCompare = months.length >= LEAST_USUAL_MONTHS;
  const usualMonths = canCompare ? months : [];
  const wholeOf = (each) => spentIn(book, each, today, { everyday: true });
  const scale = canCompare ? medianOf(usualMonths.map(wholeOf)) : wholeOf(month);
  const frame = {
    book,
    today,
    month,
    usualMonths,
    canCompare,
    scale,
    least: Math.max(1, scale * WORTH_SAYING),
    throughDay,
    rowsIn: (each, scope) => spendingRows(book, each, today, { ...scope, everyday: true }),
    soFar: spendingRows(book, month, today, { everyday: true, throughDay }),
    allSpentIn: (categoryId) => spentIn(book, month, today, { categoryId, throughDay }),
  };
  const movers = canCompare ? [...categoryMovers(frame), ...merchantMovers(frame)] : [];
  const findings = withoutEchoes([...movers, ...priceRises(frame), ...smallPurchases(frame)])
    .sort((a, b) => b.weight - a.weight || ascending(a.id, b.id))
    .slice(0, MOST_FINDINGS);
  return { month, throughDay, canCompare, findings };
}
