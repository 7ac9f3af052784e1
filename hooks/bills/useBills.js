import { billsInMonth, billStandings, suggestedBills } from "../../utils/bills/index.js";
import { ascending } from "../../utils/collections.js";
import { useBook, useToday } from "../store";

/** This month's bills, and the member's others by where they stand. */
export function useBills() {
  const book = useBook();
  const today = useToday();
  const month = billsInMonth(book, today);
  const standings = [...billStandings(book, today)].sort((a, b) =>
    ascending(a.nextDate, b.nextDate),
  );
  const setAside = standings.filter(({ bill }) => bill.status === "set_aside");
  const inMonth = new Set([...month.due, ...month.payments].map(({ bill }) => bill));
  return {
    ...month,
    book,
    today,
    standings,
    setAsideCount: setAside.length,
    suggested: suggestedBills(book, today),
    later: setAside.filter(({ bill, lapsed }) => !lapsed && !inMonth.has(bill)),
    lapsed: setAside.filter(({ lapsed }) => lapsed),
    dismissed: standings.filter(({ bill }) => bill.status === "dismissed"),
  };
}
