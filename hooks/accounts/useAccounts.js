import { monthOf } from "../../utils/calendar.js";
import { ascending } from "../../utils/collections.js";
import { accountFlow, dataThrough } from "../../utils/ledger/accountStanding.js";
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

// A month that the statements have not reached would read as one in which nothing moved.
function latestFlow(book, account, today) {
  const flowAt = (day) => ({ month: monthOf(day), ...accountFlow(book, account.id, monthOf(day)) });
  const flow = flowAt(today);
  return flow.moneyIn + flow.moneyOut > 0 ? flow : flowAt(dataThrough(account, today) ?? today);
}

/** `account` is null once it has been deleted. `imports` are newest first. */
export function useAccount(id) {
  const book = useBook();
  const today = useToday();
  const account = findRecord(book, "linked-accounts", id);
  return {
    account,
    flow: account && latestFlow(book, account, today),
    imports: recordsOf(book, "imports")
      .filter((record) => record.accountId === id)
      .sort((a, b) => ascending(b.at, a.at)),
  };
}
