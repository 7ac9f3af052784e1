import { nudgeKeeper } from "../../../notifications/scheduler.js";
import { localNudgeSender, phoneNudgeSender } from "../../../notifications/senders.js";
import { bookOf, row, written } from "../../../test/books.js";
import { fakeNotifications } from "../../../test/fakeNotifications.js";
import { nudgePlan, openWindow } from "../../../utils/habits/index.js";

const bought = (at, timeKnown = true) =>
  row(at.slice(0, 10), -9_00, "Kiosk", { postedAt: `${at}:00Z`, timeKnown });
const profile = (fields) => written("profiles", fields);
const TWO_NIGHTS = [bought("2026-06-10T22:00"), bought("2026-06-12T23:59")];

function timesFor(writes, now, lastSent) {
  const { times } = nudgePlan(
    bookOf(...writes),
    Date.parse(`${now}Z`),
    lastSent && Date.parse(`${lastSent}Z`),
  );
  return times.map((time) => new Date(time).toISOString().slice(5, 16));
}

test("a nudge is due for as long as 2 of the last 7 nights had spending", () => {
  expect(timesFor(TWO_NIGHTS, "2026-06-15T12:00")).toEqual([
    "06-15T21:00",
    "06-16T21:00",
    "06-17T21:00",
  ]);
  const isDueAt = (time) =>
    nudgePlan(bookOf(TWO_NIGHTS), Date.parse(`2026-06-15T${time}Z`)).isDueNow;
  expect(["20:59", "21:00"].map(isDueAt)).toEqual([false, true]);
});

test("the same night twice, the window's end and an unknown time do not count", () => {
  const others = [
    bought("2026-06-10T23:00"),
    bought("2026-06-12T00:00"),
    bought("2026-06-13T22:00", false),
  ];
  expect(timesFor([TWO_NIGHTS[0], others], "2026-06-15T12:00")).toEqual([]);
});

test("a window across midnight is one night, and equal times are none", () => {
  const late = { nudgeFrom: 22 * 60, nudgeUntil: 2 * 60 };
  const clock = { day: "2026-06-01", minutes: 119 };
  expect([openWindow(late, clock), openWindow({ nudgeFrom: 119, nudgeUntil: 119 }, clock)]).toEqual(
    ["2026-05-31", null],
  );
  const oneNight = [profile(late), bought("2026-06-13T23:00"), bought("2026-06-14T01:00")];
  expect(timesFor(oneNight, "2026-06-15T12:00")).toEqual([]);
  expect(timesFor([oneNight, bought("2026-06-15T01:00")], "2026-06-15T12:00")[0]).toBe(
    "06-15T22:00",
  );
});

test("moving the window after tonight's nudge brings no second one", () => {
  const moved = [profile({ nudgeFrom: 22 * 60 }), TWO_NIGHTS];
  expect(timesFor(moved, "2026-06-15T21:30", "2026-06-15T21:00")[0]).toBe("06-16T22:00");
});

test.each([
  [
    "keeps its hour",
    21,
    0,
    ["03-05T03:00", "03-06T03:00"],
    "03-07T12:00",
    ["03-08T02:00", "03-09T01:00"],
  ],
  [
    "moves past a skipped hour",
    2.5,
    5,
    ["03-05T08:00", "03-06T08:00"],
    "03-07T12:00",
    ["03-08T07:30", "03-09T06:30"],
  ],
  [
    "takes a repeated hour once",
    1.5,
    5,
    ["10-29T07:00", "10-30T07:00"],
    "10-31T12:00",
    ["11-01T05:30", "11-02T06:30"],
  ],
])("when the clocks change, a nudge %s", (_, from, until, purchases, now, expected) => {
  const writes = [
    profile({ timezone: "America/New_York", nudgeFrom: from * 60, nudgeUntil: until * 60 }),
    purchases.map((at) => bought(`2026-${at}`)),
  ];
  expect(timesFor(writes, `2026-${now}`).slice(0, 2)).toEqual(expected);
});

test("plans that overlap leave only the last, with no figure in its text", async () => {
  const sender = localNudgeSender();
  const keep = nudgeKeeper(sender);
  await Promise.all([keep([1000, 2000]), keep([3000])]);
  expect(sender.scheduled).toEqual([{ at: new Date(3000), text: expect.not.stringMatching(/\d/) }]);
  await keep([]);
  expect(sender.scheduled).toEqual([]);
});

test("the phone's sender asks, schedules on its channel, and answers a tap once", async () => {
  const system = fakeNotifications();
  const sender = phoneNudgeSender(system);
  expect([await sender.access(), await sender.requestAccess()]).toEqual(["askable", "granted"]);
  await sender.schedule(new Date(5000), "Hello");
  expect(system.scheduled).toEqual([
    {
      content: { body: "Hello" },
      trigger: { type: "date", date: new Date(5000), channelId: "nudges" },
    },
  ]);
  expect(await system.showInFront()).toMatchObject({ shouldShowList: true });

  let opened = 0;
  system.tap();
  sender.onOpened(() => opened++)();
  sender.onOpened(() => opened++);
  expect(opened).toBe(1);
  expect(await phoneNudgeSender(fakeNotifications({ grants: false })).requestAccess()).toBe(
    "denied",
  );
});
