import axios from "axios";
import { readinessKeeper } from "../../storage/readinessKeeper.js";
import { selectSyncStatus } from "../../storage/selectors.js";
import { statusChanged } from "../../storage/slices/status.js";
import { signedInPhone } from "../../test/phone.js";
import { startStandIn } from "../../test/standIn.js";
import { wallClock } from "../../utils/calendar.js";
import { goalsOf, reserveBalance } from "../../utils/habits/index.js";

let standIn, member;
beforeAll(async () => (standIn = await startStandIn()));
afterAll(() => standIn.close());
beforeEach(async () => (member = await standIn.onboard({ timezone: "Asia/Tokyo" })));

const post = (type, fields) => member.call("POST", `/${type}`, fields);
const balance = async () => (await member.call("GET", "/reward-reserve")).balance;
const twoPhones = async () => [
  await signedInPhone(standIn, member.email),
  await signedInPhone(standIn, member.email),
];

async function refusal(method, route, fields) {
  const { status, body } = await member.attempt(method, route, fields);
  expect(status).toBe(422);
  return body;
}

async function keptDays(reserve, ...dates) {
  const entry = await post("reserve-entries", { amount: reserve });
  const habit = await post("habits", { name: "Cook", rewardLabel: "Film", rewardAmount: 15 });
  const logs = [];
  for (const date of dates)
    logs.push(await post("habit-logs", { habitId: habit.id, date, kept: true }));
  return { entry, habit, logs };
}

test("a goal's savings and status follow its contributions and its target", async () => {
  const { id, saved } = await post("goals", {
    name: "Bike",
    target: 0.3,
    saved: 99,
    status: "reached",
  });
  const standing = async (fields) => {
    const goal = await member.call("PATCH", `/goals/${id}`, fields);
    return [goal.saved, goal.status];
  };
  expect([saved, await standing({})]).toEqual([0, [0, "active"]]);
  for (const amount of [0.1, 0.2]) await post("goal-contributions", { goalId: id, amount });
  expect(await standing({ saved: 5 })).toEqual([0.3, "reached"]);
  expect(await standing({ status: "archived" })).toEqual([0.3, "archived"]);
  expect(await standing({ status: "active", target: 1 })).toEqual([0.3, "active"]);
  for (const amount of [0, -5, 1.005, 1e6, "5"]) {
    expect((await refusal("POST", "/goal-contributions", { goalId: id, amount })).field).toBe(
      "amount",
    );
  }
  await member.call("DELETE", `/goals/${id}`);
  expect(await member.list("goal-contributions")).toEqual([]);
});

test.each([
  ["check-ins", { mood: 6 }, "mood"],
  ["check-ins", { mood: 3, tags: ["angry"] }, "tags"],
  ["check-ins", { mood: 3, at: "tonight" }, "at"],
  ["impulse-events", { mood: 3, outcome: "maybe" }, "outcome"],
  ["habits", { name: "Cook", targetPerWeek: 8 }, "targetPerWeek"],
  ["habits", { name: "Cook", rewardAmount: -1 }, "rewardAmount"],
  ["habit-logs", { date: "2026-03-02" }, "habitId"],
  ["goals", { name: "Bike", target: 0 }, "target"],
  ["reserve-entries", { amount: -5 }, "amount"],
  ["reward-payouts", {}, "habitLogId"],
  ["sleep-nights", { date: "2026-03-02", minutesAsleep: 1441 }, "minutesAsleep"],
  ["sleep-nights", { minutesAsleep: 400 }, "date"],
  ["readiness-scores", { date: "2026-03-02", score: 101 }, "score"],
])("%s refuses %j by its field", async (type, fields, field) => {
  expect((await refusal("POST", `/${type}`, fields)).field).toBe(field);
});

test("a check-in is dated in the member's zone, and follows its time", async () => {
  const { id, date } = await post("check-ins", { mood: 2, at: "2026-03-31T16:00:00Z" });
  const moved = await member.call("PATCH", `/check-ins/${id}`, { at: "2026-03-31T14:00:00Z" });
  expect([date, moved.date]).toEqual(["2026-04-01", "2026-03-31"]);
});

test("a payout needs a kept day, a reward and enough in the reserve, and is paid once", async () => {
  const { habit, logs } = await keptDays(20, "2026-03-02", "2026-03-03");
  const why = async ({ id }) =>
    (await refusal("POST", "/reward-payouts", { habitLogId: id })).message;
  expect(await post("reward-payouts", { habitLogId: logs[0].id, amount: 1 })).toMatchObject({
    amount: 15,
  });
  expect([await why(logs[0]), await why(logs[1])]).toEqual([
    "Already cashed in",
    "Set aside more first",
  ]);

  await post("reserve-entries", { amount: 10 });
  await post("habit-logs", { habitId: habit.id, date: "2026-03-03", kept: false });
  expect(await member.list("habit-logs")).toHaveLength(2);
  expect(await why(logs[1])).toMatch(/Keep the habit/);

  await member.call("DELETE", `/habit-logs/${logs[0].id}`);
  expect(await why(await post("habit-logs", { habitId: habit.id, date: "2026-03-02" }))).toBe(
    "Already cashed in",
  );
  expect(await balance()).toBe(15);
});

test("what was paid out stays paid, and its money cannot be taken back", async () => {
  const { entry, habit, logs } = await keptDays(20, "2026-03-02");
  await post("reward-payouts", { habitLogId: logs[0].id });
  await refusal("DELETE", `/reserve-entries/${entry.id}`);
  await refusal("PATCH", `/reserve-entries/${entry.id}`, { amount: 14.99 });
  await member.call("PATCH", `/reserve-entries/${entry.id}`, { amount: 15 });
  await member.call("DELETE", `/habits/${habit.id}`);
  expect(await member.list("reward-payouts")).toMatchObject([{ amount: 15, label: "Film" }]);
  expect([await balance(), await member.list("habit-logs")]).toEqual([0, []]);
});

test("two offline phones add to one goal", async () => {
  const { id: goalId } = await post("goals", { name: "Bike", target: 180 });
  await post("goal-contributions", { goalId, amount: 100 });
  const phones = await twoPhones();
  phones[0].create("goal-contributions", { goalId, amount: 30_00 });
  phones[1].create("goal-contributions", { goalId, amount: 50_00 });
  for (const phone of [...phones, ...phones]) await phone.sync();
  for (const phone of phones)
    expect(goalsOf(phone.book())).toMatchObject([{ saved: 180_00, status: "reached" }]);
});

test.each([
  ["the same day", 0, "Already cashed in"],
  ["different days", 1, "Set aside more first"],
])(
  "of two offline phones that cash in %s, the last to sync is rolled back",
  async (_, index, message) => {
    const { logs } = await keptDays(20, "2026-03-02", "2026-03-03");
    const [first, last] = await twoPhones();
    last.create("reward-payouts", { habitLogId: logs[index].id });
    last.create("check-ins", { mood: 4 });
    first.create("reward-payouts", { habitLogId: logs[0].id });
    for (const phone of [first, last]) await phone.sync();
    expect(last.state().outbox.refusals).toMatchObject([{ message }]);
    expect([reserveBalance(last.book()), await balance()]).toEqual([5_00, 5]);
    expect(await member.list("check-ins")).toHaveLength(1);
  },
);

test("two phones that disagree on readiness each store their score once", async () => {
  const date = wallClock(Date.now(), "Asia/Tokyo").day;
  await post("profiles", { sleepConnected: true });
  await post("sleep-nights", { date, minutesAsleep: 210 });
  const phones = await twoPhones();
  phones[1].store.dispatch(statusChanged({ sleepDenied: true }));
  const keepers = phones.map(({ store }) => readinessKeeper(store));
  const sent = [];
  for (const turn of [0, 1, 0, 1, 0, 1]) {
    await phones[turn].sync();
    keepers[turn](date);
    sent.push(...phones[turn].state().outbox.changes.map(({ fields }) => fields.score));
    await phones[turn].sync();
  }
  expect(sent).toEqual([71, 100]);
  expect(await member.list("readiness-scores")).toMatchObject([{ date, score: 100 }]);
});

test("a day spent offline keeps its score, which is not counted among the member's changes", async () => {
  const date = wallClock(Date.now(), "Asia/Tokyo").day;
  let hasSignal = true;
  const adapter = (request) =>
    hasSignal ? axios.getAdapter("http")(request) : Promise.reject(new Error("No signal"));
  const yesterdays = await signedInPhone(standIn, member.email, { adapter });
  await yesterdays.save();
  hasSignal = false;
  const phone = await yesterdays.restart();
  const keep = readinessKeeper(phone.store);
  phone.create("check-ins", { mood: 1, date });
  keep(date);
  expect(phone.records("readiness-scores")).toEqual([]);

  await phone.sync();
  keep(date);
  expect(selectSyncStatus(phone.state())).toMatchObject({ offline: true, waiting: 1 });
  hasSignal = true;
  await phone.sync();
  expect(await member.list("readiness-scores")).toMatchObject([
    { date, score: 50, band: "steady" },
  ]);
});

test("disconnecting sleep removes the member's nights, and the sample keeps apart from them", async () => {
  await post("sample-bank");
  await post("profiles", { sleepConnected: true });
  const samples = await member.list("sleep-nights");
  await post("sleep-nights", { date: samples[0].date, minutesAsleep: 400 });
  expect(await member.list("sleep-nights")).toHaveLength(samples.length + 1);
  await post("profiles", { sleepConnected: false });
  expect(await member.list("sleep-nights")).toEqual(samples);
});

test("a reward taken for a sample habit goes back to the reserve with the sample", async () => {
  await post("sample-bank");
  await post("reserve-entries", { amount: 20 });
  const habit = (await member.list("habits")).find(({ rewardAmount }) => rewardAmount);
  await post("reward-payouts", {
    habitLogId: (await post("habit-logs", { habitId: habit.id, date: "2026-03-02" })).id,
  });
  await member.call("DELETE", "/sample-bank");
  expect([await balance(), await member.list("reward-payouts")]).toEqual([20, []]);
});
