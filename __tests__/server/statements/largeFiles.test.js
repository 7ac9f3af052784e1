import { readStatement } from "../../../server/feed/statements/index.js";
import { readAside } from "../../../server/feed/statements/readAside.js";
import { FieldError } from "../../../utils/FieldError.js";

const OPTIONS = { accountType: "checking", currency: "USD", timezone: "UTC", today: "2026-06-01" };
const ROWS = 12_001;

function largeFile(date) {
  const line = (_, index) => `${date},${"CORNER SHOP ".repeat(24)}${index},-${index + 1}.25`;
  return Buffer.from(["Date,Description,Amount", ...Array.from({ length: ROWS }, line)].join("\n"));
}

test("a large file reads the same in another thread, while this one keeps turning", async () => {
  const bytes = largeFile("2026-03-04");
  let turned = false;
  setImmediate(() => (turned = true));
  const statement = await readAside(bytes, OPTIONS);
  expect(turned).toBe(true);
  expect(statement.rows).toHaveLength(ROWS);
  expect(statement).toEqual(await readStatement(bytes, OPTIONS));
}, 60_000);

test("its question arrives whole, and the next file is still read", async () => {
  const bytes = largeFile("03/04/2026");
  const [asked, expected, answered] = await Promise.all([
    readAside(bytes, OPTIONS).catch((error) => error),
    readStatement(bytes, OPTIONS).catch((error) => error),
    readAside(bytes, { ...OPTIONS, answers: { dateOrder: "dmy" } }),
  ]);
  expect(asked).toBeInstanceOf(FieldError);
  expect({ ...asked, message: asked.message }).toEqual({ ...expected, message: expected.message });
  expect(answered.rows[0].date).toBe("2026-04-03");
}, 60_000);
