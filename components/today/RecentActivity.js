import { router } from "expo-router";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { relativeDay } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { countsAs } from "../../utils/ledger/counting.js";
import { monthsOf, recordsIn } from "../../utils/records/book.js";
import { Button, Card, CategoryIcon, EmptyView, Row, RowGroup, Section } from "../ui";

const ROWS_SHOWN = 4;

function latestRows(book) {
  return monthsOf(book, "transactions")
    .slice(0, ROWS_SHOWN)
    .flatMap((month) => recordsIn(book, "transactions", month).slice(0, ROWS_SHOWN))
    .slice(0, ROWS_SHOWN);
}

export function RecentActivity() {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const rows = latestRows(book);
  if (rows.length === 0) {
    return (
      <Card>
        <EmptyView
          icon="wallet"
          title="No transactions yet. Link an account or add one."
          actions={[
            { title: "Link an account", onPress: () => router.push("/accounts/new") },
            { title: "Add one", onPress: () => router.push("/transaction/new") },
          ]}
        />
      </Card>
    );
  }
  return (
    <Section
      title="Recent activity"
      action={
        <Button small variant="quiet" title="See all" onPress={() => router.push("/activities")} />
      }
    >
      <RowGroup>
        {rows.map((row) => {
          const category = findCategory(book, row.categoryId);
          const kind = countsAs(row);
          return (
            <Row
              key={row.id}
              start={<CategoryIcon category={category} />}
              title={row.merchant}
              subtitle={`${relativeDay(row.date, today)} · ${row.transfer ? "Transfer" : category?.name}`}
              value={money(row.amount, { signed: true })}
              valueTone={{ income: "good", expense: "text" }[kind]}
              chevron={false}
              onPress={() => router.push(`/transaction/${row.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
