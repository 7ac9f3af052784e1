import fc from "fast-check";
import { withBankServer } from "../../../test/bankMember.js";
import { camtFile, csvFile, ofxFile, qifFile, xlsxFile } from "../../../test/statementFiles.js";
import { shiftDay } from "../../../utils/calendar.js";

const { newMember } = withBankServer();
const RUNS = { seed: 20260615, numRuns: 40 };
const DAYS = 24;
const dayAt = (index) => shiftDay("2026-04-20", index);

const FILES = {
  csvFile,
  ofxFile,
  qifFile,
  camtFile,
  xlsxFile,
  withoutIds: (rows) => ofxFile(rows.map((row) => ({ ...row, id: "" }))),
};

// Few merchants and amounts, so that look-alikes on the same and on nearby days are common.
const anyPurchase = fc.record({
  day: fc.nat(DAYS),
  text: fc.constantFrom("CITY TRAM", "HARBOR MARKET", "HARBOR CAFE 0042", "ZORBLAX"),
  amount: fc.constantFrom(-310, -310, -1200, 1200),
});
const anyLedger = fc
  .array(anyPurchase, { minLength: 5, maxLength: 45, size: "max" })
  .map((rows) =>
    rows
      .map((row, index) => ({ ...row, id: `id-${index}`, date: dayAt(row.day) }))
      .sort((a, b) => a.day - b.day),
  );

function anySlices(formats) {
  const slice = fc.record({
    from: fc.nat(DAYS),
    length: fc.nat(14),
    format: fc.constantFrom(...formats),
  });
  return fc.array(slice, { minLength: 2, maxLength: 6 });
}

function rowsIn(ledger, slices) {
  return ledger.filter(({ day }) =>
    slices.some(({ from, length }) => day >= from && day <= from + length),
  );
}

async function importSlice(account, ledger, slice) {
  const rows = rowsIn(ledger, [slice]);
  if (rows.length === 0) return null;
  if (slice.format !== "feed") return account.upload(await FILES[slice.format](rows));
  return account.send(
    ...rows.map(({ id, date, text, amount }) => ({
      externalId: `f${id}`,
      date,
      merchant: text,
      amount: amount / 100,
    })),
  );
}

async function expectLedger(member, rows) {
  const stored = (await member.rows()).map((row) => `${row.date} ${row.descriptor} ${row.amount}`);
  expect(stored.sort()).toEqual(
    rows.map((row) => `${row.date} ${row.text} ${row.amount / 100}`).sort(),
  );
}

test("any slices of a ledger, in any order and mix of formats, end as that ledger", () =>
  fc.assert(
    fc.asyncProperty(
      anyLedger,
      anySlices([...Object.keys(FILES), "feed"]),
      async (ledger, slices) => {
        const member = await newMember();
        const account = await member.link();
        for (const slice of slices) await importSlice(account, ledger, slice);
        await expectLedger(member, rowsIn(ledger, slices));
      },
    ),
    RUNS,
  ));

test("undoing imports in any order leaves just what the others hold", () =>
  fc.assert(
    fc.asyncProperty(
      anyLedger,
      anySlices(["csvFile", "ofxFile"]),
      fc.nat(),
      async (ledger, slices, pick) => {
        const member = await newMember();
        const account = await member.link();
        const standing = new Map();
        for (const slice of slices) {
          const imported = await importSlice(account, ledger, slice);
          if (imported) standing.set(imported.importId, slice);
        }
        while (standing.size > 0) {
          const importId = [...standing.keys()][pick % standing.size];
          standing.delete(importId);
          await member.undo({ importId });
          await expectLedger(member, rowsIn(ledger, [...standing.values()]));
        }
      },
    ),
    RUNS,
  ));

const MOVES = [
  ["checking", "CARD PAYMENT", "credit", "PAYMENT - THANK YOU"],
  ["checking", "TRANSFER TO SAVINGS", "savings", "TRANSFER FROM CHECKING"],
  ["savings", "TRANSFER TO CHECKING", "checking", "TRANSFER FROM SAVINGS"],
  ["credit", "VOLT ELECTRONICS", "checking", "VOLT ELECTRONICS"],
];
const anyMoves = fc.array(
  fc.record({ kind: fc.constantFrom(...MOVES), day: fc.nat(DAYS), lag: fc.nat(4) }),
  { minLength: 2, maxLength: 10 },
);
const PIECES = ["checking", "savings", "credit"].flatMap((type) =>
  [0, 13].map((from) => ({ type, from })),
);

test("moves and refunds count the same in whichever order their files arrive", () =>
  fc.assert(
    fc.asyncProperty(
      anyMoves,
      fc.shuffledSubarray(PIECES, { minLength: 6 }),
      async (moves, pieces) => {
        const legs = moves.flatMap(({ kind: [from, outText, to, inText], day, lag }, index) => [
          { type: from, text: outText, day, amount: -100_00 - index },
          { type: to, text: inText, day: day + lag, amount: 100_00 + index },
        ]);
        const member = await newMember();
        const accounts = {};
        for (const { type, from } of pieces) {
          const ledger = legs
            .filter((leg) => leg.type === type)
            .map((leg) => ({ ...leg, date: dayAt(leg.day) }));
          accounts[type] ??= await member.link(type);
          await importSlice(accounts[type], ledger, { from, length: 15, format: "csvFile" });
        }
        const expected = {
          CARD: "transfer",
          PAYMENT: "transfer",
          TRANSFER: "saving",
          VOLT: "expense",
        };
        const rows = await member.rows();
        expect(rows).toHaveLength(legs.length);
        for (const row of rows) {
          const kind = expected[row.descriptor.split(" ")[0]];
          expect([row.transfer ? "transfer" : row.type, Boolean(row.pairId)]).toEqual([
            kind,
            kind !== "expense",
          ]);
        }
      },
    ),
    { ...RUNS, numRuns: 15 },
  ));
