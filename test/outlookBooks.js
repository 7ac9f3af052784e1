// Steady daily spending, for tests of the pace and the forecast.
import { dayIn, lengthOfMonth } from "../utils/calendar.js";
import { row } from "./books.js";

export const daily = (month, amount, category, through = lengthOfMonth(month)) =>
  Array.from({ length: through }, (_, at) =>
    row(dayIn(month, at + 1), -amount, category, { category }),
  );

export const april = (dining, through = 10) => [
  ...daily("2026-04", 30_00, "Groceries", through),
  ...daily("2026-04", dining, "Dining", through),
];
