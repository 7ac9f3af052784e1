import fc from "fast-check";
import { unzipSync, zipSync } from "fflate";
import {
  camtFile,
  csvFile,
  ofxFile,
  qifFile,
  readSample,
  xlsxFile,
} from "../../../test/statementFiles.js";
import { shiftDay } from "../../../utils/calendar.js";
import { FieldError } from "../../../utils/FieldError.js";

const WRITERS = { csv: csvFile, ofx: ofxFile, qif: qifFile, camt: camtFile, xlsx: xlsxFile };
const SEED = 20260314;
const RUNS = Number(process.env.FUZZ_RUNS ?? 150);

const ledgers = fc.array(
  fc.record({
    date: fc.nat(900).map((days) => shiftDay("2024-01-01", days)),
    text: fc.constantFrom(
      "Tram",
      "Café Olé",
      'Joe\'s "Best", Ltd; 2',
      "B&Q <Leeds>",
      "東京ストア",
      "TOTAL",
    ),
    amount: fc.integer({ min: -99_999_999, max: 99_999_999 }).filter(Boolean),
  }),
  { minLength: 1, maxLength: 8 },
);

const scraps = fc.oneof(
  fc.constantFrom(
    ..."\",;\t\n<>/^!-.0('\0".split(""),
    "",
    "99999999999999999999",
    "__proto__",
    "13/13/13",
    "Balance",
  ),
  fc.string({ unit: "binary", maxLength: 4 }),
);
const damages = fc.array(fc.tuple(fc.nat(), fc.nat(12), scraps), { minLength: 1, maxLength: 5 });

function damaged(file, edits) {
  return edits.reduce((bytes, [position, length, scrap]) => {
    const at = position % (bytes.length + 1);
    return Buffer.concat([bytes.subarray(0, at), Buffer.from(scrap), bytes.subarray(at + length)]);
  }, Buffer.from(file));
}

// Damage to a zip's bytes rarely gets past its checks, so half goes into the sheet itself.
function damagedWorkbook(file, edits) {
  if (edits[0][0] % 2 === 0) return damaged(file, edits);
  const parts = unzipSync(file);
  const sheet = "xl/worksheets/sheet1.xml";
  return zipSync({ ...parts, [sheet]: new Uint8Array(damaged(parts[sheet], edits)) });
}

describe.each(Object.entries(WRITERS))("%s", (format, write) => {
  const answers = { purchases: "negative" };

  test("any ledger reads back as written", async () => {
    const readsBack = fc.asyncProperty(ledgers, async (ledger) => {
      const statement = await readSample(await write(ledger), { answers });
      const rows = statement.rows.map(({ date, descriptor, amount }) => ({
        date,
        text: descriptor,
        amount,
      }));
      expect([statement.format, rows]).toEqual([format, ledger.map((row) => ({ ...row }))]);
    });
    await fc.assert(readsBack, { seed: SEED, numRuns: Math.ceil(RUNS / 3) });
  }, 120_000);

  test("a damaged file gives sound rows or a named fault", async () => {
    const damage = format === "xlsx" ? damagedWorkbook : damaged;
    const survives = fc.asyncProperty(ledgers, damages, async (ledger, edits) => {
      const outcome = await readSample(damage(await write(ledger), edits), { answers }).catch(
        (error) => error,
      );
      if (outcome instanceof FieldError) return;
      if (!outcome.rows) throw outcome;
      for (const { date, amount, descriptor } of outcome.rows) {
        expect(shiftDay(date, 0)).toBe(date);
        expect(Number.isSafeInteger(amount) && amount !== 0).toBe(true);
        expect(descriptor.length).toBeLessThanOrEqual(300);
      }
    });
    await fc.assert(survives, { seed: SEED, numRuns: RUNS });
  }, 120_000);
});
