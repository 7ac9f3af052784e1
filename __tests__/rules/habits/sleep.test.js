import { healthConnectStore } from "../../../sleep/healthConnect.js";
import { healthKitStore } from "../../../sleep/healthKit.js";
import { deniedSleepSource, fixedSleepSource, healthStoreSource } from "../../../sleep/sources.js";
import { bookOf, written } from "../../../test/books.js";
import { fakeHealthConnect, fakeHealthKit } from "../../../test/fakeHealth.js";
import { nightUpdates } from "../../../utils/habits/index.js";

const at = (time) => `2026-03-${time}:00.000Z`;
const sample = (start, end, value) => [at(start), at(end), value];
const span = (start, end, more) => ({ startTime: at(start), endTime: at(end), ...more });

async function nightsOf(store, timezone = "UTC") {
  const source = healthStoreSource(store, timezone);
  await source.requestAccess();
  const nights = await source.getNights("2026-03-07", "2026-03-09");
  return nights.map(({ date, minutesAsleep }) => [date, minutesAsleep]);
}

test("HealthKit: a phone and a watch count once, and time in bed, awake or napping not at all", async () => {
  const kit = fakeHealthKit([
    sample("06T22:00", "07T08:00", 0),
    sample("06T23:00", "07T03:00", 1),
    sample("06T22:30", "06T23:30", 3),
    sample("07T01:00", "07T02:00", 4),
    sample("07T03:00", "07T03:30", 2),
    sample("07T03:30", "07T06:00", 5),
    sample("07T14:00", "07T15:00", 1),
    sample("05T23:00", "06T06:00", 1),
  ]);
  expect(await nightsOf(healthKitStore(kit))).toEqual([["2026-03-07", 420]]);
});

test("a night is dated by the member's waking day, and a clock change adds no sleep", async () => {
  const nightIn = (zone, ...times) =>
    nightsOf(healthKitStore(fakeHealthKit([sample(...times, 1)])), zone);
  expect(await nightIn("America/New_York", "08T04:00", "08T11:00")).toEqual([["2026-03-08", 420]]);
  expect(await nightIn("Asia/Tokyo", "06T14:00", "06T22:00")).toEqual([["2026-03-07", 480]]);
});

test("Health Connect: every page is read, by stages where a session has them", async () => {
  const stages = [
    span("06T23:00", "07T02:00", { stage: 4 }),
    span("07T02:00", "07T03:00", { stage: 1 }),
    span("07T03:00", "07T05:00", { stage: 6 }),
  ];
  const health = fakeHealthConnect([
    span("06T23:00", "07T05:00", { stages }),
    span("07T23:00", "08T07:00", { stages: [] }),
    span("08T00:00", "08T07:30"),
  ]);
  expect(await nightsOf(await healthConnectStore(health))).toEqual([
    ["2026-03-07", 300],
    ["2026-03-08", 510],
  ]);
  expect(await healthConnectStore(fakeHealthConnect([], { status: 2 }))).toBeNull();
});

test("without permission every source throws denied", async () => {
  const refusing = await healthConnectStore(fakeHealthConnect([], { grants: false }));
  await expect(refusing.requestAccess()).rejects.toThrow("denied");
  const unasked = [refusing, healthKitStore(fakeHealthKit())].map((store) =>
    healthStoreSource(store, "UTC"),
  );
  for (const source of [...unasked, deniedSleepSource()]) {
    await expect(source.getNights("2026-03-07", "2026-03-09")).rejects.toThrow("denied");
  }
});

test("only new and corrected nights are stored, and never over another store's", async () => {
  const night = (day, minutesAsleep, source) => ({
    date: `2026-03-0${day}`,
    minutesAsleep,
    source,
  });
  const stored = [night(1, 400, "Watch"), night(2, 100, "Watch"), night(3, 100, "Ring")];
  const source = fixedSleepSource(
    [1, 2, 3, 4, 5].map((day) => night(day, 400)),
    "Watch",
  );
  const book = bookOf(stored.map((each) => written("sleep-nights", each)));
  expect(nightUpdates(book, await source.getNights("2026-03-01", "2026-03-04"))).toEqual([
    night(2, 400, "Watch"),
    night(4, 400, "Watch"),
  ]);
});
