import { paceAgainstUsual, usualMonthFor } from "../../utils/outlook/index.js";
import { useBook, useMoney, useToday } from "../store";

/** The usual month with its `pace` in words, or null while there is nothing to draw. */
export function useUsualMonth() {
  const usual = usualMonthFor(useBook(), useToday());
  const money = useMoney();
  return usual && !usual.isEmpty ? { ...usual, pace: paceAgainstUsual(usual, money) } : null;
}
