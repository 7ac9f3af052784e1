// The sentences that say where the income basis comes from. `money` shows an amount.
import { daysApart } from "../calendar.js";
import { groupBy, medianOf } from "../collections.js";
import { monthName, ordinalDay } from "../dateLabels.js";
import { merchantKey } from "../ledger/merchantKey.js";
import { roundHalfAway } from "../money.js";
import { countOf, listOf } from "../wording.js";

const PAY_RHYTHMS = [
  { days: 14, paydays: 3, words: "three paydays", usual: "two", pay: "Fortnightly" },
  { days: 7, paydays: 5, words: "five paydays", usual: "four", pay: "Weekly" },
];
const PAYDAY_DRIFT_DAYS = 2;

function extraPaydayIn({ payments }) {
  for (const rows of groupBy(payments, (row) => merchantKey(row.merchant)).values()) {
    const gaps = rows.slice(1).map((row, index) => daysApart(row.date, rows[index].date));
    const rhythm = PAY_RHYTHMS.find(
      ({ days, paydays }) =>
        rows.length === paydays && gaps.every((gap) => Math.abs(gap - days) <= PAYDAY_DRIFT_DAYS),
    );
    if (rhythm) return { ...rhythm, amount: medianOf(rows.map(({ amount }) => amount)) };
  }
  return null;
}

function countedMonths(budget) {
  return budget.incomeMonths.filter(({ counts }) => counts);
}

function namesOf(months) {
  return listOf(months.map(({ month }) => monthName(month)));
}

/** "Average of February, March and April" */
export function basisSource(budget) {
  const months = countedMonths(budget);
  if (months.length === 0) return "Your estimate";
  return `${months.length === 1 ? "Income in" : "Average of"} ${namesOf(months)}`;
}

/** Why one of `incomeMonths` counts or was skipped. */
export function incomeMonthNote({ verdict, extent, from, through, payments }) {
  if (verdict === "uncovered") return "No history, so it is left out.";
  if (verdict === "whole") {
    return payments.length > 0
      ? "Your history covers this month."
      : "Your history covers this month and no income came in, so it counts as zero.";
  }
  const covered =
    extent === "holed"
      ? "Some days are missing between your statements"
      : `Your history covers only the ${from === through ? "" : `${ordinalDay(from)} to the `}${ordinalDay(through)}`;
  const paid = countOf(payments.length, "payment");
  return {
    partButPaid: `${covered}, but it holds ${paid}, no fewer than a whole month.`,
    missedPayment: `${covered}, with ${paid}. Whole months have more, so pay may be missing.`,
    noPayment: `${covered}, and no income falls in it.`,
    noWholeMonth: `${covered}. A part month counts only beside a whole one.`,
  }[verdict];
}

/** What a counted month with an extra payday does to the basis, or null for any other month. */
export function extraPaydayNote(budget, month, money) {
  const extra = month.counts && extraPaydayIn(month);
  if (!extra) return null;
  const lift = roundHalfAway(extra.amount / countedMonths(budget).length);
  return (
    `${monthName(month.month)} had ${extra.words}. ${extra.pay} pay does that a few times a year. ` +
    `It lifts your basis by ${money(lift)} until it leaves the average, while most months still bring ${extra.usual}.`
  );
}

/** "Budget adjusted": from what, to what and why. */
export function adjustmentStory(budget, money) {
  const { seenBasis, incomeBasis, incomeEstimate, spendable } = budget;
  const months = countedMonths(budget);
  const unpaid = months.filter(({ payments }) => payments.length === 0);
  const extra = months.find(extraPaydayIn);
  const fromEstimate = seenBasis === incomeEstimate ? "your estimate of " : "";
  const direction = incomeBasis > seenBasis ? "rose" : "fell";
  const causes = budget.usesEstimate
    ? ["Your history covers none of the last three months in full, so it is your estimate again."]
    : [
        `That is ${months.length === 1 ? "what came in during" : "your average for"} ${namesOf(months)}.`,
        unpaid.length > 0 && `No income came in ${namesOf(unpaid)}.`,
        extra && `${monthName(extra.month)} had ${extraPaydayIn(extra).words}.`,
      ];
  return [
    `Your monthly income ${direction} from ${fromEstimate}${money(seenBasis)} to ${money(incomeBasis)}.`,
    ...causes.filter(Boolean),
    `You now have ${money(spendable)} a month to spend.`,
  ].join(" ");
}
