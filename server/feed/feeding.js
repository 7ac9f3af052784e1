// What arrives at an account's feed address.
import { daysApart } from "../../utils/calendar.js";
import { memberDay, profileOf } from "../../utils/records/types/profiles.js";
import {
  accountWrite,
  fieldsFromHistory,
  importsOf,
  joinedSpans,
  notesOn,
  receivingAccount,
  spanOf,
} from "./accountState.js";
import { readFeedRows } from "./feedRows.js";
import { importStatement } from "./importing.js";
import { deliver } from "./reconcile/deliver.js";
import { FEED } from "./reconcile/reports.js";
import { openDraft } from "./reconcile/stored.js";

const DAYS_A_STATEMENT_IS_CURRENT = 7;

// Card taps alone never make an account live. They miss its pay, so months would count as unpaid.
function arrival(ledger, account, { isLive, fields, notes }) {
  const stamps = { lastSyncAt: ledger.now, lastFeedAt: ledger.now, live: account.live || isLive };
  const postedAt = isLive ? ledger.now : notesOn(ledger, account).postedAt;
  return accountWrite(ledger, account, { ...stamps, ...fields }, { ...notes, postedAt });
}

// While a feed stays live, the quiet days between two deliveries are history too.
function fedWith(ledger, account, posted) {
  const { fed = [] } = notesOn(ledger, account);
  if (posted.length === 0) return fed;
  const reached = account.live ? account.covered.at(-1)?.through : null;
  return joinedSpans([...fed, spanOf([reached, ...posted.map(({ date }) => date)])]);
}

export async function feedTransactions(ledger, accountId, body) {
  ledger.checkRoom();
  const draft = await openDraft(ledger);
  const account = await receivingAccount(ledger, accountId);
  const sent = await readFeedRows(
    body,
    { ...profileOf(draft.book), now: ledger.now },
    draft.inTurns,
  );
  const rows = sent.filter(({ amount }) => amount !== 0);
  const { counts } = await deliver(draft, account.id, { format: FEED, importId: null, rows });
  const posted = rows.filter(({ pending }) => !pending);
  const fed = fedWith(ledger, account, posted);
  const fields = fieldsFromHistory(importsOf(draft.book, account), fed);
  await ledger.commit([
    ...(await draft.writes()),
    arrival(ledger, account, { isLive: posted.length > 0, fields, notes: { fed } }),
  ]);
  return { ...counts, skipped: counts.skipped + sent.length - rows.length };
}

export async function feedStatement(ledger, accountId, statement) {
  const { added, updated, skipped, skippedLines } = await importStatement(
    ledger,
    accountId,
    statement,
  );
  const age = statement.through && daysApart(statement.through, memberDay(ledger.book, ledger.now));
  const isLive = age !== null && age <= DAYS_A_STATEMENT_IS_CURRENT;
  await ledger.commit([arrival(ledger, await receivingAccount(ledger, accountId), { isLive })]);
  return { added, updated, skipped, skippedLines };
}
