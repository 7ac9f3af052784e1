import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { SPACE } from "../../src/design";
import { Box, Button, EmptyView, Inline, SearchField, Text } from "../ui";
import { DayList } from "./DayList";
import { FilterBar } from "./FilterBar";
import { useTotalsLine } from "./Totals";

const FIRST_STEPS = [
  { title: "Link an account", onPress: () => router.push("/accounts/new") },
  { title: "Add one by hand", onPress: () => router.push("/transaction/new") },
];

/** The Activities tab below its title. Takes what `useActivities` gives. */
export function ActivityList({
  rows,
  totals,
  hasTransactions,
  filter,
  query,
  clear,
  ...activities
}) {
  const totalsLine = useTotalsLine();
  const empty = hasTransactions ? (
    <EmptyView
      icon="search"
      title="Nothing matches"
      message="Try a merchant, a word from a note, or an amount."
    />
  ) : (
    <EmptyView
      icon="list"
      title="No transactions yet. Link an account or add one."
      actions={FIRST_STEPS}
    />
  );
  return (
    <>
      {hasTransactions && (
        <>
          <Box style={styles.edges}>
            <SearchField
              label="Search transactions"
              placeholder="Merchant, note or amount"
              value={query}
              onChange={activities.setQuery}
            />
          </Box>
          <FilterBar filter={filter} onChange={activities.narrow} />
        </>
      )}
      {totals && (
        <Inline spread style={styles.edges}>
          <Text tabular role="status" variant="small" tone="muted" style={styles.totals}>
            {totalsLine(rows, totals)}
          </Text>
          <Button
            small
            variant="quiet"
            title="Reset"
            label="Reset search and filters"
            onPress={clear}
          />
        </Inline>
      )}
      <DayList
        rows={rows}
        categoryId={filter.categoryId}
        listKey={activities.listKey}
        refreshing={activities.refreshing}
        onRefresh={activities.refresh}
        empty={<Box style={styles.empty}>{empty}</Box>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edges: { paddingHorizontal: SPACE.edge },
  totals: { flex: 1 },
  empty: { padding: SPACE.xxl },
});
