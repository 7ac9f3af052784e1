import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { KINDS } from "../../constants/categories.js";
import { isMonth } from "../../utils/calendar.js";
import { monthTitle } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { filteredRows, totalsByKind } from "../../utils/ledger/listing.js";
import { findRecord } from "../../utils/records/book.js";
import { useBook, useToday } from "../store";

const TYPE_TITLES = {
  expense: "Spending",
  income: "Income",
  saving: "Savings",
  transfer: "Transfers",
};

function filterFrom(params) {
  const text = (name) => (typeof params[name] === "string" && params[name]) || null;
  return {
    month: isMonth(params.month) ? params.month : null,
    type: text("type"),
    accountId: text("accountId"),
    categoryId: text("categoryId"),
    merchant: text("merchant"),
    everyday: params.everyday === "1",
  };
}

/** The rows and total behind a figure, from the filter in the address. */
export function useDrillDown() {
  const book = useBook();
  const today = useToday();
  const address = JSON.stringify(filterFrom(useLocalSearchParams()));

  return useMemo(() => {
    const filter = JSON.parse(address);
    const rows = filteredRows(book, today, filter);
    const totals = totalsByKind(book, rows, filter.categoryId);
    const category = findCategory(book, filter.categoryId);
    const [title = "Transactions", ...rest] = [
      filter.merchant,
      category?.name,
      findRecord(book, "linked-accounts", filter.accountId)?.name,
      filter.everyday && "Everyday spending",
    ].filter(Boolean);
    const askedKind = category?.kind ?? KINDS.find((kind) => kind === filter.type);
    return {
      rows,
      totals,
      filter,
      kind: askedKind ?? KINDS.find((kind) => totals[kind] !== 0) ?? "expense",
      title: (title === "Transactions" && TYPE_TITLES[filter.type]) || title,
      subtitle: [filter.month ? monthTitle(filter.month) : "All time", ...rest].join(" · "),
    };
  }, [book, today, address]);
}
