import { monthOf } from "../../utils/calendar.js";
import { ascending } from "../../utils/collections.js";
import { accountFlow } from "../../utils/ledger/accountStanding.js";
import { findRecord, recordsOf } from "../../utils/records/book.js";
import { useBook, useToday } from "../store";

export function useAccountList() {
  const accounts = [...recordsOf(useBook(), "linked-accounts")].sort((a, b) =>
    a.name.localeCompare(b.name),
  );
  return {
    linked: accounts.filter((account) => account.status !== "removed"),
    removed: accounts.filter((account) => account.status === "removed"),
  };
}

/** `account` is null once it has been deleted. `imports` are newest first. */
export function useAccount(id) {
  const book = useBook();
  const month = monthOf(useToday());
  return {
    account: findRecord(book, "linked-accounts", id),
    flow: accountFlow(book, id, month),
    imports: recordsOf(book, "imports")
      .filter((record) => record.accountId === id)
      .sort((a, b) => ascending(b.at, a.at)),
  };
}
