import { openTransactions } from "../../hooks/links";
import { useMoney, useRecordActions } from "../../hooks/store";
import { extraPaydayNote, incomeMonthNote } from "../../utils/budget/index.js";
import { monthName, shortDate } from "../../utils/dateLabels.js";
import { recordsIn } from "../../utils/records/book.js";
import { Badge, Notice, Row, RowGroup, Section, ToggleRow } from "../ui";

const PAYMENTS_SHOWN = 12;

/** One month of the window: whether it counts, why, and a switch on each payment. */
export function IncomeMonth({ book, today, budget, month }) {
  const money = useMoney();
  const { edit } = useRecordActions();
  const rows = recordsIn(book, "transactions", month.month).filter(
    ({ type, transfer }) => type === "income" && !transfer,
  );
  return (
    <Section
      title={monthName(month.month)}
      subtitle={incomeMonthNote(month)}
      action={
        <Badge
          tone={month.counts ? "good" : "muted"}
          title={month.counts ? "Counted" : "Skipped"}
        />
      }
    >
      {rows.length > 0 && (
        <RowGroup>
          {rows.slice(0, PAYMENTS_SHOWN).map((row) => (
            <ToggleRow
              key={row.id}
              title={money(row.amount)}
              subtitle={`${row.merchant} · ${row.excluded ? "left out" : shortDate(row.date, today)}`}
              value={!row.excluded}
              onChange={(counts) => edit("transactions", row.id, { excluded: !counts })}
            />
          ))}
          <Row
            title={rows.length > PAYMENTS_SHOWN ? `Total of all ${rows.length}` : "Total"}
            value={money(month.total)}
            valueTone="text"
            onPress={() => openTransactions({ month: month.month, type: "income" })}
          />
        </RowGroup>
      )}
      <Notice message={extraPaydayNote(budget, month, money)} />
    </Section>
  );
}
