import { useLocalSearchParams } from "expo-router";
import { findRecord } from "../../utils/records/book.js";
import { useBook } from "../store";

/** The transaction whose id is in the address, or null once it is gone. */
export function useTransaction() {
  return findRecord(useBook(), "transactions", useLocalSearchParams().id);
}
