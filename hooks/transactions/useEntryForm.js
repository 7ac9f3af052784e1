import { useMemo } from "react";
import { leaveScreen, useRecordForm, useToast } from "../../components/ui";
import { DEFAULT_CATEGORY_BY_KIND } from "../../constants/categories.js";
import { usualCategoryId } from "../../utils/ledger/corrections.js";
import {
  blankEntry,
  changedRowFields,
  entryOf,
  newRowFields,
  recallMerchants,
  typeOfEntry,
} from "../../utils/ledger/manualEntry.js";
import { useBook, useRecordActions, useToday } from "../store";

const MERCHANTS_OFFERED = 6;

/** The form for a new manual entry, or for changing `row`. */
export function useEntryForm(row) {
  const book = useBook();
  const today = useToday();
  const { create, edit } = useRecordActions();
  const toast = useToast();
  const form = useRecordForm(row ? entryOf(row) : blankEntry(today), save);
  const { kind, merchant, categoryId } = form.values;
  const type = typeOfEntry(kind);
  const usualId = useMemo(() => usualCategoryId(book, merchant, type), [book, merchant, type]);

  function save(values) {
    // A row left in the default category stays open to a later rule.
    const guessedId = usualId === DEFAULT_CATEGORY_BY_KIND[type] ? null : usualId;
    const entry = { ...values, categoryId: values.categoryId ?? guessedId };
    if (row) edit("transactions", row.id, changedRowFields(book, entry, row));
    else create("transactions", newRowFields(book, entry, today, new Date().toISOString()));
    toast(row ? "Saved." : "Transaction added.");
    leaveScreen("/activities");
  }

  function setKind(next) {
    form.set("kind", next);
    if (typeOfEntry(next) !== type) form.set("categoryId", null);
  }

  return {
    form,
    type,
    setKind,
    categoryId: categoryId ?? usualId,
    merchants: row ? [] : recallMerchants(book, merchant, type, MERCHANTS_OFFERED),
  };
}
