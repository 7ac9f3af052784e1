// The sample's check-ins, habits, goals and nights. They follow its spending, so the cards show patterns.
import { randomUUID } from "node:crypto";
import { shiftDay } from "../../../utils/calendar.js";
import { groupBy, sumOf } from "../../../utils/collections.js";
import { findRecord, putting, recordsOf, removing } from "../../../utils/records/book.js";
import { requiredId, validFields } from "../../../utils/records/changes.js";
import { profileOf } from "../../../utils/records/types/profiles.js";
import { instantOn, pricesIn, randomOn, sampleRows } from "./rows.js";

const DAYS_BACK = 75;
const MARKED_TYPES = ["habits", "goals", "check-ins", "sleep-nights"];
const GOALS = [
  { name: "Two weeks in Japan", target: 3200, dueIn: 270, parts: [400, 250, 250, 45, 250] },
  { name: "A good bike", target: 650, parts: [300, 200, 150] },
];
const HABITS = [
  { name: "No late shopping", targetPerWeek: 5, rewardLabel: "A film", reward: 15 },
  { name: "Walk at lunch", targetPerWeek: 3 },
];

function made(type, fields) {
  const id = requiredId(type, fields) ?? randomUUID();
  return putting(type, { id, ...validFields(type, fields) });
}

async function link(ledger) {
  const { currency, timezone } = profileOf(ledger.book);
  const price = pricesIn(currency);
  const dayAt = (days) => shiftDay(ledger.now.slice(0, 10), days);
  const goals = GOALS.flatMap(({ name, target, dueIn, parts }) => {
    const dueDate = dueIn && dayAt(dueIn);
    const goal = made("goals", { name, target: price(target), dueDate, sample: true });
    const contributions = parts.map((part, index) => {
      const at = instantOn(dayAt(13 * (index - parts.length)), 18.5, timezone);
      return made("goal-contributions", { goalId: goal.id, amount: price(part), at });
    });
    return [goal, ...contributions];
  });
  const habits = HABITS.map(({ reward, ...habit }) =>
    made("habits", { ...habit, rewardAmount: reward && price(reward), sample: true }),
  );
  await ledger.commit([...goals, ...habits]);
  return { habitIds: habits.map(({ id }) => id) };
}

function livedDay(date, rows, { currency, timezone }, habitIds) {
  const random = randomOn(date, 2);
  const price = pricesIn(currency);
  const purchases = rows.filter(({ at }) => at);
  const dearest = [...purchases].sort((a, b) => a.amount - b.amount)[0];
  const boughtLate = purchases.some(({ at }) => at >= instantOn(date, 21, timezone));
  const isCostly = -sumOf(purchases, ({ amount }) => amount) > price(70);
  // Days of rent and card payments get a middling night, which neither side of the card counts.
  const isLumpy = rows.some(({ at, amount }) => !at && -amount > price(200));
  const isRough = random() < (isCostly ? 0.8 : 0.12);
  const hours = isLumpy ? 6.5 : (isRough ? 5 : 6.8) + 1.3 * random();
  const mood = (isRough ? 1 : 3) + Math.floor(3 * random() ** (isRough ? 1.3 : 0.8));
  const at = dearest?.at ?? instantOn(date, 19, timezone);
  const kept = [!boughtLate, random() < 0.5];
  return [
    made("sleep-nights", {
      date,
      minutesAsleep: Math.round(hours * 60),
      source: "Sample",
      sample: true,
    }),
    made("check-ins", { date, at, mood, tags: [isRough ? "tired" : "happy"], sample: true }),
    ...habitIds.map((habitId, index) => made("habit-logs", { habitId, date, kept: kept[index] })),
  ];
}

// Only finished days are lived, so today's check-in and habits are the member's own to try.
async function catchUp(ledger, { start, from, today }, { habitIds } = {}) {
  const first = [from, shiftDay(today, -DAYS_BACK)].sort()[1];
  if (!habitIds || first >= today) return;
  const book = await ledger.load({ types: ["habits", "habit-logs"] });
  const profile = profileOf(book);
  const rowsOn = groupBy(sampleRows({ ...profile, start, through: today }), ({ date }) => date);
  const writes = [];
  for (let date = first; date < today; date = shiftDay(date, 1)) {
    writes.push(...livedDay(date, rowsOn.get(date) ?? [], profile, habitIds));
  }
  const isOpenDay = ({ id, record }) =>
    findRecord(book, "habits", record.habitId) && !findRecord(book, "habit-logs", id);
  await ledger.commit(writes.filter((write) => write.type !== "habit-logs" || isOpenDay(write)));
}

async function unlink(ledger) {
  const types = [...MARKED_TYPES, "habit-logs", "goal-contributions", "reward-payouts"];
  const book = await ledger.load({ types });
  const gone = MARKED_TYPES.flatMap((type) =>
    recordsOf(book, type).flatMap((record) => (record.sample ? removing(type, record) : [])),
  );
  const removeDependents = (type, field) => {
    const goneIds = new Set(gone.map(({ id }) => id));
    const dependents = recordsOf(book, type).filter((record) => goneIds.has(record[field]));
    gone.push(...dependents.map((record) => removing(type, record)));
  };
  removeDependents("goal-contributions", "goalId");
  removeDependents("habit-logs", "habitId");
  removeDependents("reward-payouts", "habitLogId");
  await ledger.commit(gone);
}

export const habitsPart = { name: "training", link, catchUp, unlink };
