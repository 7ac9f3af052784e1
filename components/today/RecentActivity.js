import { router } from "expo-router";
import { useBook } from "../../hooks/store";
import { monthsOf, recordsIn } from "../../utils/records/book.js";
import { TransactionRows } from "../transactions";
import { Button, Card, EmptyView, Section } from "../ui";

const ROWS_SHOWN = 4;

function latestRows(book) {
  return monthsOf(book, "transactions")
    .slice(0, ROWS_SHOWN)
    .flatMap((month) => recordsIn(book, "transactions", month).slice(0, ROWS_SHOWN))
    .slice(0, ROWS_SHOWN);
}

export function RecentActivity() {
  const rows = latestRows(useBook());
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
      <TransactionRows rows={rows} />
    </Section>
  );
}
