// Prints how the bill detector and the forecast do on simulated lives.
// Usage: node scripts/measureLives.mjs [first seed] [lives of each kind]
import { LIFE_KINDS, lifeOf } from "../test/lives/index.js";
import { detectorSummary, forecastSummary } from "../test/lives/scores.js";

const [firstSeed = 5000, count = 50] = process.argv.slice(2).map(Number);
if (!Number.isInteger(firstSeed) || !Number.isInteger(count) || count < 1) {
  console.error("Give the first seed and the number of lives of each kind as whole numbers.");
  process.exit(1);
}

const livesOf = (kind) => Array.from({ length: count }, (_, at) => lifeOf(kind, firstSeed + at));
const groups = LIFE_KINDS.map((kind) => [kind, livesOf(kind)]);
groups.push(["all", groups.flatMap(([, lives]) => lives)]);

function print(title, summarise) {
  const inPercent = ([name, share]) => [name, Number((100 * share).toFixed(1))];
  const lineOf = (lives) => Object.fromEntries(Object.entries(summarise(lives)).map(inPercent));
  console.log(`${title}, in percent`);
  console.table(Object.fromEntries(groups.map(([name, lives]) => [name, lineOf(lives)])));
}

print("Bill detector", detectorSummary);
print("Error on the 10th, no bills set aside", forecastSummary);
print("Error on the 10th, bills set aside", (lives) => forecastSummary(lives, { setAside: true }));
