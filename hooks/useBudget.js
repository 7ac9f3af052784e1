import { useMemo } from "react";
import { budgetFor } from "../utils/budget/index.js";
import { useBook, useToday } from "./store";

/** Today's budget, at a trial percentage if one is given. It is null while the member signs out. */
export function useBudget(savingsPercent) {
  const book = useBook();
  const today = useToday();
  const budget = useMemo(
    () => budgetFor(book, today, { savingsPercent }),
    [book, today, savingsPercent],
  );
  return { book, today, budget };
}
