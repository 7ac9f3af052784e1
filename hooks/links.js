import { router } from "expo-router";

/** Blank parameters are left out of the address, and `true` is written as 1. */
export function openRoute(pathname, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value || value === 0);
  const asText = given.map(([name, value]) => [name, value === true ? "1" : String(value)]);
  router.push({ pathname, params: Object.fromEntries(asText) });
}

/** The list behind a figure. `filter` is as in utils/ledger/listing.js. */
export function openTransactions(filter) {
  openRoute("/transactions", filter);
}
