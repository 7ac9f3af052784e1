// npm run simulate:sync [-- SEEDS]
import { startStandIn } from "../test/standIn.js";
import { simulateSync } from "../test/syncSimulation.js";

const seeds = Number(process.argv[2] ?? 1000);
const standIn = await startStandIn();
try {
  for (let seed = 1; seed <= seeds; seed++) {
    await simulateSync(standIn, seed);
    if (seed % 100 === 0) console.log(`${seed} of ${seeds}`);
  }
  console.log(`${seeds} seeds ended with three equal phones and no write missing.`);
} finally {
  await standIn.close();
}
