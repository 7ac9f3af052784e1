import { planChange } from "../utils/budget/index.js";
import { useBook, useRecordActions, useToday } from "./store";

/** `choose({ savingsPercent: 25 })` changes this month's plan, or throws a FieldError. */
export function usePlanChoice() {
  const book = useBook();
  const today = useToday();
  const { create } = useRecordActions();
  return (choices) => create("budget-plans", planChange(book, today, choices));
}
