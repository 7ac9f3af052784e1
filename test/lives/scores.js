// How the detector and the forecast do on a life, judged on the 10th of 12 months in a row.
import { detectRepeats, shiftedPayments } from "../../utils/bills/index.js";
import {
  lastDayOf,
  lengthOfMonth,
  monthOf,
  monthsEndingWith,
  shiftDay,
  shiftMonth,
} from "../../utils/calendar.js";
import { sumOf } from "../../utils/collections.js";
import { monthTotals } from "../../utils/ledger/monthTotals.js";
import { forecastFor } from "../../utils/outlook/index.js";
import { applyWrites } from "../../utils/records/book.js";
import { answersOn } from "./index.js";

function daysJudged(life) {
  return monthsEndingWith(shiftMonth(monthOf(life.through), -1), 12).map((month) => `${month}-10`);
}

// A detection is right when it has a bill's cadence and four in five of its rows are that bill's.
function billBehind({ cadence, payments }, life) {
  return life.bills.find(
    (bill) =>
      bill.cadence === cadence &&
      payments.filter(({ id }) => life.billOf.get(id) === bill.name).length >=
        0.8 * payments.length,
  );
}

/**
 * `wrong` are detections of no bill, or of one already found. `findable` are the running bills that
 * have been paid three times (yearly: twice), and `missed` those of them not found.
 */
function detectorScores(life) {
  return daysJudged(life).map((day) => {
    const repeats = detectRepeats(life.bookOn(day), day);
    const found = repeats.map((repeat) => billBehind(repeat, life));
    const paidCount = (bill) =>
      life.rows.filter(({ id, record }) => record.date <= day && life.billOf.get(id) === bill.name)
        .length;
    const findable = life.bills.filter(
      (bill) => bill.until >= day && paidCount(bill) >= (bill.cadence === "yearly" ? 2 : 3),
    );
    return {
      detected: repeats,
      wrong: repeats.filter((_, at) => !found[at] || found.indexOf(found[at]) < at),
      ended: found.filter((bill, at) => bill?.until < day && found.indexOf(bill) === at),
      findable,
      missed: findable.filter((bill) => !found.includes(bill)),
    };
  });
}

/**
 * Each method's distance from the month's real total. With `setAside`, the member has accepted every
 * suggestion, and all three figures count a bill in the month that it is due.
 */
function forecastScores(life, setAside) {
  return daysJudged(life).map((day) => {
    const answers = setAside ? answersOn(life.bookOn(day), day) : [];
    const bookOn = (date) => applyWrites(life.bookOn(date), answers);
    const month = monthOf(day);
    const spentBy = (date) =>
      monthTotals(bookOn(date), month).spent +
      sumOf(shiftedPayments(bookOn(date), month, date), ({ amount }) => amount);
    const real = spentBy(shiftDay(lastDayOf(month), 10));
    return {
      real,
      forecastError: Math.abs(forecastFor(bookOn(day), day).total - real),
      straightLineError: Math.abs((spentBy(day) * lengthOfMonth(month)) / 10 - real),
    };
  });
}

export function detectorSummary(lives) {
  const scores = lives.flatMap(detectorScores);
  const count = (field) => sumOf(scores, (score) => score[field].length);
  return {
    precision: 1 - count("wrong") / count("detected"),
    recall: 1 - count("missed") / count("findable"),
    alreadyEnded: count("ended") / count("detected"),
  };
}

/** Mean absolute errors, as shares of the months' real spending. */
export function forecastSummary(lives, { setAside = false } = {}) {
  const scores = lives.flatMap((life) => forecastScores(life, setAside));
  const total = (field) => sumOf(scores, (score) => score[field]);
  return {
    forecast: total("forecastError") / total("real"),
    straightLine: total("straightLineError") / total("real"),
    ratio: total("forecastError") / total("straightLineError"),
  };
}
