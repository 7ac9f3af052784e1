import { useMemo, useState } from "react";
import { monthOf } from "../../utils/calendar.js";
import { latestMonth, spendingDaysNeeded } from "../../utils/insights/index.js";
import { findRecord, monthsOf } from "../../utils/records/book.js";
import { useBook, useMoney, useToday } from "../store";
import { useInsightParams } from "./links";

/** What every insight starts from. */
export function useInsights() {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const daysNeeded = useMemo(() => spendingDaysNeeded(book, today), [book, today]);
  const accountName = (id) => id && findRecord(book, "linked-accounts", id)?.name;
  return { book, today, money, daysNeeded, accountName };
}

/** MonthStepper's props. Until the member steps, the month follows `opensOn` or the latest data. */
export function useMonthChoice({ book, today }, opensOn) {
  const [chosen, onChange] = useState(null);
  return {
    month: chosen ?? opensOn ?? latestMonth(book, today),
    first: monthsOf(book, "transactions").at(-1) ?? monthOf(today),
    last: monthOf(today),
    onChange,
  };
}

/** A level of the drill-down: its parameters, and the month that it shows. */
export function useMonthPage() {
  const insights = useInsights();
  const params = useInsightParams();
  const stepper = useMonthChoice(insights, params.month);
  const subtitle = insights.accountName(params.accountId);
  return { ...params, ...insights, stepper, month: stepper.month, subtitle };
}
