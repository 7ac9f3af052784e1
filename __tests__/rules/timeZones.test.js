import { wallClock } from "../../utils/calendar.js";
import { applyWrites, EMPTY_BOOK, putting } from "../../utils/records/book.js";
import { requiredId, writesFor } from "../../utils/records/changes.js";
import { profileOf } from "../../utils/records/types/profiles.js";

describe("on a phone that does not know the member's time zone", () => {
  const timezone = "Europe/Newly_Named";
  const id = requiredId("profiles", {});
  const updatedAt = "2026-03-04T12:00:00.000Z";
  const profile = { ...profileOf(EMPTY_BOOK), id, updatedAt, timezone };
  const book = applyWrites(EMPTY_BOOK, [putting("profiles", profile)]);
  const edit = (fields) =>
    writesFor(book, { type: "profiles", id, action: "edit", fields, updatedAt });

  test("the clock is the phone's own", () => {
    const evening = new Date(2026, 2, 4, 21, 5);
    expect(wallClock(evening, timezone)).toEqual({ day: "2026-03-04", minutes: 21 * 60 + 5 });
  });

  test("the rest of the profile can be edited, and no other unknown zone chosen", () => {
    expect(edit({ name: "Ada" })[0].record).toMatchObject({ name: "Ada", timezone });
    expect(() => edit({ timezone: "Mars/Olympus" })).toThrow("Use a time zone");
  });
});
