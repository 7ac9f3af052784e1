import { readSample } from "../../../test/statementFiles.js";

async function amountsIn(file, options) {
  const { rows, firstFault } = await readSample(file, options);
  expect(firstFault).toBeNull();
  return rows.map(({ amount }) => amount);
}

describe("a line that moves no money", () => {
  const table = ["Date,Value date,Text,Amount", "2026-03-14,,Baker,-4.50", "2026-03-25,,Acme,90"];

  test.each([
    ["a turnover", "2026-03-31,,Turnover,90.00"],
    ["a day's balance", "2026-03-25,,End of day balance,185.50"],
    ["one side's total", "2026-03-31,,Total debits,-4.50"],
    ["a dated total", "2026-03-31,,Total,85.50"],
    ["a balance dated in the second column", "Kontostand,2026-03-31,,185.50"],
    ["figures below their labels", "Opening balance,,Debits,Closing balance\n100.00,,4.50,185.50"],
  ])("is left out: %s", async (_, line) => {
    expect(await amountsIn([...table, line])).toEqual([-450, 9000]);
  });

  test("is not the petrol station Total", async () => {
    expect(await amountsIn([...table, "2026-03-31,,TOTAL,-60.00"])).toEqual([-450, 9000, -6000]);
  });

  test.each(["Declined - no funds", "Payment failed", "Scheduled"])(
    "has the status %s",
    async (status) => {
      const rows = ["2026-03-14,Baker,-4.50,Posted", `2026-03-15,Gym,-30.00,${status}`];
      expect(await amountsIn(["Date,Name,Amount,Status", ...rows])).toEqual([-450]);
    },
  );
});
