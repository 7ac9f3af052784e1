import { useDeferredValue, useMemo, useState } from "react";
import { filteredRows, totalsByKind } from "../../utils/ledger/listing.js";
import { monthsOf } from "../../utils/records/book.js";
import { useBook, useServer, useToday } from "../store";

const NO_FILTER = { type: null, accountId: null, categoryId: null };

export function useActivities() {
  const book = useBook();
  const today = useToday();
  const { sync } = useServer();
  const [filter, setFilter] = useState(NO_FILTER);
  const [query, setQuery] = useState("");
  const [refreshing, setRefreshing] = useState(false);
  // Typing is never held up by drawing the results.
  const searched = useDeferredValue(query).trim();

  const found = useMemo(() => {
    const rows = filteredRows(book, today, { ...filter, query: searched });
    const isNarrowed = searched !== "" || Object.values(filter).some(Boolean);
    return { rows, totals: isNarrowed ? totalsByKind(book, rows, filter.categoryId) : null };
  }, [book, today, filter, searched]);

  async function refresh() {
    setRefreshing(true);
    await sync();
    setRefreshing(false);
  }

  function clear() {
    setFilter(NO_FILTER);
    setQuery("");
  }

  return {
    ...found,
    hasTransactions: monthsOf(book, "transactions").length > 0,
    listKey: JSON.stringify([filter, searched]),
    filter,
    narrow: (fields) => setFilter({ ...filter, ...fields }),
    query,
    setQuery,
    clear,
    refreshing,
    refresh,
  };
}
