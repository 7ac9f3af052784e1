import { RESERVE_TYPES, reserveBalance } from "../../utils/habits/ledgers.js";
import { toDecimal } from "../../utils/money.js";

export async function reserveRoutes(app) {
  const schema = { summary: "What is set aside for rewards, less what has been paid out" };
  app.get("/reward-reserve", { schema }, ({ userId }) =>
    app.readLedger(userId, async (ledger) => ({
      userId,
      balance: toDecimal(reserveBalance(await ledger.load({ types: RESERVE_TYPES }))),
    })),
  );
}
