import { useState } from "react";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { spentBy } from "../../utils/ledger/counting.js";
import { CorrectionPicker } from "./CorrectionPicker";
import { accountLabel } from "./labels";

/**
 * `propsOf(row)` fills a TransactionRow, and `picker` is the sheet that its chip opens. Within one
 * `categoryId`, a split row shows that category's part.
 */
export function useRowProps({ dated, categoryId }) {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const [fixing, setFixing] = useState(null);

  function propsOf(row) {
    const isPart = categoryId && row.splits.length > 0 && !row.excluded;
    const details = [
      isPart && `Part of ${money(Math.abs(row.amount))}`,
      dated && shortDate(row.date, today),
      row.note || accountLabel(book, row),
    ];
    return {
      row,
      category: findCategory(book, row.categoryId),
      amount: money(isPart ? -spentBy(row, categoryId) : row.amount, { signed: true }),
      detail: details.filter(Boolean).join(" · "),
      onFix: setFixing,
    };
  }

  const picker = fixing && <CorrectionPicker row={fixing} onClose={() => setFixing(null)} />;
  return { propsOf, picker };
}
