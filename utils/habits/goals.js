import { daysApart } from "../calendar.js";
import { ascending } from "../collections.js";
import { recordsOf } from "../records/book.js";
import { withProgress } from "./ledgers.js";

const STATUS_ORDER = ["active", "reached", "archived"];
const DAYS_A_MONTH = 365.25 / 12;

/** With their progress. Open goals come first, the member's own and the soonest due at the top. */
export function goalsOf(book) {
  return recordsOf(book, "goals")
    .map((goal) => withProgress(goal, book))
    .sort(
      (a, b) =>
        STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status) ||
        Number(a.sample) - Number(b.sample) ||
        ascending(a.dueDate ?? "never", b.dueDate ?? "never") ||
        a.name.localeCompare(b.name),
    );
}

/** The whole units a month that reach the goal in time, or null with under a month to go. */
export function monthlyPace({ status, dueDate, saved, target }, today) {
  const months = dueDate ? daysApart(today, dueDate) / DAYS_A_MONTH : 0;
  return status === "active" && months >= 1
    ? Math.ceil((target - saved) / months / 100) * 100
    : null;
}
