import { DayList, TotalCard } from "../components/transactions";
import { EmptyView, Screen } from "../components/ui";
import { useDrillDown } from "../hooks/transactions";

export default function TransactionsRoute() {
  const { title, subtitle, rows, totals, kind, filter } = useDrillDown();
  return (
    <Screen back="/activities" title={title} subtitle={subtitle} scroll={false}>
      <DayList
        rows={rows}
        categoryId={filter.categoryId}
        header={<TotalCard rows={rows} totals={totals} kind={kind} />}
        empty={
          <EmptyView icon="list" title="Nothing here" message="Go back to choose another month." />
        }
      />
    </Screen>
  );
}
