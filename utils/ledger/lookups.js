// What an import asks of the rest of a member's history, so that it need not read it all.
import { merchantKey } from "./merchantKey.js";

export const ROW_LOOKUP = {
  pending: ({ accountId }) => `pending/${accountId}`,
  chosen: ({ amount, merchant }) => `chosen/${Math.sign(amount)}/${merchantKey(merchant)}`,
  bought: ({ merchant }) => `bought/${merchantKey(merchant)}`,
  received: ({ type, merchant }) => `received/${type}/${merchantKey(merchant)}`,
};

export function lookupOfRow(row) {
  if (row.pending) return ROW_LOOKUP.pending(row);
  if (row.categoryUserSet) return ROW_LOOKUP.chosen(row);
  return row.amount > 0 ? ROW_LOOKUP.received(row) : ROW_LOOKUP.bought(row);
}
