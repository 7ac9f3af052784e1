import { imports, linkedAccounts } from "./types/accounts.js";
import { bills } from "./types/bills.js";
import { budgetMonths, budgetPlans } from "./types/budgets.js";
import { categories } from "./types/categories.js";
import { goalContributions, goals } from "./types/goals.js";
import { habitLogs, habits, reserveEntries, rewardPayouts } from "./types/habits.js";
import { merchantRules } from "./types/merchantRules.js";
import { checkIns, impulseEvents } from "./types/moments.js";
import { profiles } from "./types/profiles.js";
import { readinessScores, sleepNights } from "./types/readiness.js";
import { transactions } from "./types/transactions.js";

/** Every declaration, by its type's name. */
export const RECORD_TYPES = Object.fromEntries(
  [
    profiles,
    categories,
    linkedAccounts,
    imports,
    transactions,
    merchantRules,
    budgetPlans,
    budgetMonths,
    bills,
    checkIns,
    impulseEvents,
    goals,
    goalContributions,
    habits,
    habitLogs,
    reserveEntries,
    rewardPayouts,
    sleepNights,
    readinessScores,
  ].map((declaration) => [declaration.type, declaration]),
);
