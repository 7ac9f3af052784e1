import { startStandIn } from "../../../test/standIn.js";

test("the app's own export imports back, one account at a time", async () => {
  const server = await startStandIn();
  try {
    const [first, second] = [await server.onboard(), await server.onboard()];
    const link = (member) =>
      member.call("POST", "/linked-accounts", { name: "Card", type: "credit" });
    const { id: accountId } = await link(first);
    const rows = [
      { date: "2025-03-04", merchant: "=Sum Bar", amount: -4.5 },
      { date: "2025-03-05", merchant: 'Joe\'s "Best", Ltd', amount: -1234.56 },
    ];
    for (const row of rows) await first.call("POST", "/transactions", { ...row, accountId });
    await first.call("POST", "/transactions", { date: "2025-03-06", merchant: "Cash", amount: -1 });
    const file = Buffer.from(await first.call("GET", "/export"));

    const route = `/linked-accounts/${(await link(second)).id}/statements`;
    const question = await second.attempt("POST", route, file);
    expect(question.body.choices).toEqual(["Card", "No account"]);
    await second.call("POST", `${route}?statementAccount=Card`, file);
    const imported = (await second.list("transactions")).sort((a, b) => b.amount - a.amount);
    expect(imported).toMatchObject(
      rows.map(({ merchant, ...row }) => ({ ...row, descriptor: merchant })),
    );
  } finally {
    await server.close();
  }
}, 120_000);
