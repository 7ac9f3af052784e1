import { imports, linkedAccounts } from "./types/accounts.js";
import { bills } from "./types/bills.js";
import { budgetMonths, budgetPlans } from "./types/budgets.js";
import { categories } from "./types/categories.js";
import { merchantRules } from "./types/merchantRules.js";
import { profiles } from "./types/profiles.js";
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
  ].map((declaration) => [declaration.type, declaration]),
);
