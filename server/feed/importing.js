// A statement file, from its bytes to a preview or an import.
import { createHash } from "node:crypto";
import { sumOf } from "../../utils/collections.js";
import { FieldError } from "../../utils/FieldError.js";
import { toDecimal } from "../../utils/money.js";
import { putting } from "../../utils/records/book.js";
import { memberDay, profileOf } from "../../utils/records/types/profiles.js";
import {
  accountWrite,
  fieldsFromHistory,
  importsOf,
  notesOn,
  receivingAccount,
  spanOf,
} from "./accountState.js";
import { describeMerchant } from "./merchants/index.js";
import { withSafeIds } from "./reconcile/accountNumbers.js";
import { deliver } from "./reconcile/deliver.js";
import { reporter } from "./reconcile/reports.js";
import { openDraft } from "./reconcile/stored.js";
import { readAside, readingThread } from "./statements/readAside.js";
import { trailWrite } from "./undoing.js";

const COLUMN_ANSWERS = ["date", "description", "amount", "debit", "credit"].map(
  (name) => `${name}Column`,
);
const OTHER_ANSWERS = ["dateOrder", "purchases", "decimalMark", "statementAccount"];
const PREVIEW_ROWS = 8;
const MOST_SKIPPED_LINES_NAMED = 200;

function picked(answers, names) {
  return Object.fromEntries(
    names.flatMap((name) => (answers[name] ? [[name, answers[name]]] : [])),
  );
}

// Columns are pointed out as a set, so a new set replaces the last one whole.
function answersWith(given, remembered = {}) {
  const columns = COLUMN_ANSWERS.some((name) => given[name]) ? given : remembered;
  return {
    ...picked(remembered, OTHER_ANSWERS),
    ...picked(given, OTHER_ANSWERS),
    ...picked(columns, COLUMN_ANSWERS),
  };
}

/** Starts the reading thread and builds the merchant tables, which the first import would wait for. */
export function prepareForImports() {
  readingThread();
  describeMerchant({
    descriptor: "CARD PURCHASE CORNER SHOP SPRINGFIELD IL",
    fileCategory: "Food",
  });
}

/** Reads the file outside any transaction, so that a large one holds up no one. */
export async function readFor(app, { userId, accountId, bytes, query }) {
  if (!Buffer.isBuffer(bytes)) {
    throw new FieldError("file", "Send the file's bytes as application/octet-stream.");
  }
  const { answers, ...options } = await app.readLedger(userId, async (ledger) => {
    ledger.checkRoom();
    const book = await ledger.load({ types: ["profiles", "linked-accounts", "imports"] });
    const account = await receivingAccount(ledger, accountId);
    const { currency, timezone } = profileOf(book);
    const answers = answersWith(query, notesOn(ledger, account).answers);
    return {
      accountType: account.type,
      currency,
      timezone,
      today: memberDay(book, ledger.now),
      earlierFormats: importsOf(book, account).map(({ format }) => format),
      answers,
    };
  });
  const statement = await readAside(bytes, { ...options, answers: { ...query, ...answers } });
  const { from, through } = spanOf([
    ...[statement.from, statement.through].map((day) =>
      day > options.today ? options.today : day,
    ),
    ...statement.rows.map(({ date }) => date),
  ]);
  // A payment scheduled for next month says nothing of the days until then.
  const reached = through > options.today && from <= options.today ? options.today : through;
  return {
    ...statement,
    from,
    through: reached,
    answers,
    fingerprint: createHash("sha256")
      .update(bytes)
      .update(JSON.stringify([answers, statement.rows.length]))
      .digest("hex"),
    anyAccount: query.otherAccount === "import",
    withoutFaults: query.unreadableRows === "skip",
  };
}

function guardSameAccount(account, imports, { mask, anyAccount }) {
  if (!mask || !account.mask || anyAccount || imports.some((each) => each.mask === mask)) return;
  const question = `This file is for the account ending ${mask}, and ${account.name} ends ${account.mask}. Import it here anyway?`;
  throw new FieldError("otherAccount", question, ["import"]);
}

function guardWhole({ firstFault, withoutFaults }) {
  if (!firstFault || withoutFaults) return;
  const { line, reason } = firstFault;
  const question = `Line ${line}: ${reason} Nothing was imported. Mend the file, or import it without such rows.`;
  throw new FieldError("unreadableRows", question, ["skip"]);
}

function summaryOf(book, statement) {
  const { format, rows, closingBalance, skippedLines } = statement;
  const total = (sign) => sumOf(rows, ({ amount }) => Math.max(0, sign * amount));
  const toReport = reporter(book, statement);
  const shown = ({ date, amount, merchant, descriptor, pending }) => ({
    date,
    amount: toDecimal(amount),
    merchant,
    descriptor,
    pending,
  });
  return {
    format,
    mask: statement.mask,
    accountType: statement.accountType,
    otherAccounts: statement.otherAccounts,
    from: statement.from,
    through: statement.through,
    count: rows.length,
    moneyIn: toDecimal(total(1)),
    moneyOut: toDecimal(total(-1)),
    closingBalance: closingBalance === null ? null : toDecimal(closingBalance),
    balancesChecked: statement.balancesChecked,
    balanceGapLine: statement.balanceGapLine,
    rows: rows.slice(0, PREVIEW_ROWS).map((row) => shown(toReport(row))),
    skippedLines: skippedLines.slice(0, MOST_SKIPPED_LINES_NAMED),
    skippedLineCount: skippedLines.length,
  };
}

/** Works the import out in a draft. `earlier` is its record, if this very file is in already. */
async function tryStatement(ledger, accountId, statement) {
  const draft = await openDraft(ledger);
  const account = await receivingAccount(ledger, accountId);
  const imports = importsOf(draft.book, account);
  guardSameAccount(account, imports, statement);
  const importId = ledger.keyedId(`import/${account.id}/${statement.fingerprint}`);
  const earlier = imports.find(({ id }) => id === importId);
  const outcome = earlier
    ? { counts: { added: 0, updated: 0, skipped: statement.rows.length } }
    : await deliver(draft, account.id, {
        ...statement,
        importId,
        rows: withSafeIds(statement, (id) => ledger.keyedId(id)),
      });
  await draft.pauseIfDue();
  const reply = { ...outcome.counts, ...summaryOf(draft.book, statement) };
  return { ...outcome, draft, account, imports, importId, earlier, reply };
}

export async function previewStatement(ledger, accountId, statement) {
  return (await tryStatement(ledger, accountId, statement)).reply;
}

export async function importStatement(ledger, accountId, statement) {
  ledger.checkRoom();
  guardWhole(statement);
  const tried = await tryStatement(ledger, accountId, statement);
  const { draft, account, imports, importId, counts, dropped, repeats } = tried;
  const writes = await draft.writes();
  if (!tried.earlier) {
    const { format, from, through, closingBalance, balanceDate, mask } = statement;
    const stated = { format, from, through, closingBalance, balanceDate, mask };
    const record = { id: importId, accountId: account.id, at: ledger.now, ...stated, ...counts };
    imports.push(record);
    const side = dropped.map(({ row, reports }) => ({ row, reports }));
    writes.push({ ...putting("imports", record), side });
    if (Object.keys(repeats).length > 0) writes.push(trailWrite(record, repeats));
  }
  const { fed } = notesOn(ledger, account);
  const fields = { ...fieldsFromHistory(imports, fed), lastSyncAt: ledger.now };
  writes.push(accountWrite(ledger, account, fields, { answers: statement.answers }));
  await ledger.commit(writes);
  return { ...tried.reply, importId };
}
