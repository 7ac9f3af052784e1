import { z } from "zod";
import { budgetFor, planChange } from "../../utils/budget/index.js";
import { monthOf } from "../../utils/calendar.js";
import { toDecimal } from "../../utils/money.js";
import { requiredId } from "../../utils/records/changes.js";
import { inHundredths } from "../../utils/records/decimals.js";
import { memberDay } from "../../utils/records/types/profiles.js";
import { notFound } from "../errors.js";
import { loadBudgetBook, PLAN_TYPES } from "./budgetBook.js";
import { monthCloser } from "./closeMonths.js";

const PLANS = "budget-plans";

const SHOWN_AMOUNTS = [
  "incomeEstimate",
  "incomeBasis",
  "savingsTarget",
  "spendable",
  "monthExpenses",
  "spentBeforeJoining",
  "billsStillDue",
  "billsShifted",
  "remainingToday",
  "overspend",
  "proRata",
];

// The plan's declaration checks the values. In a plan null means "as before", which is no answer.
const CHOICES = z.object(
  {
    incomeEstimate: z.number("Enter an amount.").optional(),
    savingsPercent: z.number("Enter a whole number.").optional(),
    beforeJoining: z.string("Choose counted or declined.").optional(),
    adjusted: z.boolean("Use false to dismiss the notice.").optional(),
  },
  "Send a JSON object.",
);

async function todayWithBook(ledger) {
  const today = memberDay(await ledger.load({ types: PLAN_TYPES }), ledger.now);
  await loadBudgetBook(ledger, monthOf(today));
  return today;
}

function shownBudget(ledger, today) {
  const budget = budgetFor(ledger.book, today);
  if (!budget) throw notFound("budget");
  const { periodStart, savingsPercent, adjusted, allocations } = budget;
  return {
    userId: ledger.userId,
    periodStart,
    savingsPercent,
    adjusted,
    ...Object.fromEntries(SHOWN_AMOUNTS.map((field) => [field, toDecimal(budget[field])])),
    allocations: allocations.map((part) => ({ ...part, amount: toDecimal(part.amount) })),
  };
}

async function choose(ledger, today, choices) {
  const fields = planChange(ledger.book, today, choices);
  await ledger.applyOne({ type: PLANS, id: requiredId(PLANS, fields), action: "create", fields });
}

export async function budgetRoutes(app) {
  app.openHooks.push(monthCloser());

  function change({ userId, body: { adjusted, ...choices } }) {
    return app.writeLedger(userId, async (ledger) => {
      const today = await todayWithBook(ledger);
      await choose(ledger, today, inHundredths(PLANS, choices));
      if (adjusted === false) {
        await choose(ledger, today, { seenBasis: budgetFor(ledger.book, today).incomeBasis });
      }
      return shownBudget(ledger, today);
    });
  }

  app.get("/budget", { schema: { summary: "The budget as of now" } }, ({ userId }) =>
    app.readLedger(userId, async (ledger) => shownBudget(ledger, await todayWithBook(ledger))),
  );
  app.post("/budget", { schema: { summary: "Make the budget", body: CHOICES } }, change);
  app.patch("/budget", { schema: { summary: "Change this month's plan", body: CHOICES } }, change);
}
