import { expect, expectAccessible, test, TODAY } from "../../test/browser/fixtures.js";
import { exactButton, field } from "../../test/browser/locators.js";
import { shiftDay } from "../../utils/calendar.js";

const region = (page, name) => page.getByRole("region", { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const balanceOf = async (member) => (await member.call("GET", "/reward-reserve")).balance;

async function checkIn(page, mood, ...habits) {
  await exactButton(page, "Check in").click();
  await page.getByRole("radio", { name: mood }).click();
  for (const name of habits) await page.getByRole("switch", { name }).click();
  await exactButton(page, "Save check-in").click();
}

async function rewardedHabit(member, reserve) {
  await member.call("POST", "/reserve-entries", { amount: reserve });
  await member.call("POST", "/habits", { name: "Cook", rewardLabel: "Film", rewardAmount: 15 });
}

test("Acceptance 5: impulse redirect", async ({ page, member, open }) => {
  const goal = await member.call("POST", "/goals", { name: "Bike", target: 500 });
  await member.call("POST", "/goal-contributions", { goalId: goal.id, amount: 100 });
  await open("/");
  await expect(exactButton(page, "Feeling the pull?")).toBeInViewport({ ratio: 1 });
  await exactButton(page, "Feeling the pull?").click();
  await exactButton(page, "Move to goal").click();
  await expect(text(page, "Enter the amount to move.")).toBeVisible();
  await field(page, "Amount (optional)").fill("30");
  await expectAccessible(page);
  await exactButton(page, "Move to goal").click();
  await expect(text(page, "$30.00 moved to Bike.")).toBeVisible();
  await page.getByRole("tab", { name: "Goals" }).click();
  await expect(page.getByTestId("saved")).toHaveText("$130.00");
  await expect.poll(() => member.list("goals")).toMatchObject([{ saved: 130 }]);
  expect(await member.list("impulse-events")).toMatchObject([
    { amount: 30, outcome: "redirected" },
  ]);
});

test("Acceptance 6: reward with sufficient reserve", async ({ page, member, open }) => {
  await rewardedHabit(member, 20);
  await open("/");
  await checkIn(page, "Good", "Cook");
  await exactButton(page, "Cash in reward").click();
  await expect(text(page, "$5.00 in your Reward Reserve")).toBeVisible();
  await expect(text(page, "Already cashed in")).toBeVisible();
  await expect.poll(() => balanceOf(member)).toBe(5);
  const [log] = await member.list("habit-logs");
  const { body } = await member.attempt("POST", "/reward-payouts", { habitLogId: log.id });
  expect([body.message, await balanceOf(member)]).toEqual(["Already cashed in", 5]);
});

test("Acceptance 7: reward with insufficient reserve", async ({ page, member, open }) => {
  await rewardedHabit(member, 10);
  await open("/habits");
  await page.getByRole("checkbox", { name: "Kept on Saturday" }).click();
  await exactButton(page, "Cash in reward").click();
  await expect(text(page, "Set aside more first")).toBeVisible();
  await expect(page.getByTestId("reserve")).toHaveText("$10.00");
  expect(await balanceOf(member)).toBe(10);
  await expectAccessible(page);

  await exactButton(region(page, "Cook"), "Set aside").click();
  await field(page, "Amount").fill("5");
  await exactButton(page, "Add to reserve").click();
  await exactButton(page, "Cash in reward").click();
  await expect(page.getByTestId("reserve")).toHaveText("$0.00");
});

test("Acceptance 8: readiness without sleep", async ({ page, member, open }) => {
  await open("/");
  await checkIn(page, "Awful");
  await expect(page.getByRole("img", { name: "Readiness 50 of 100, steady" })).toBeVisible();
  await checkIn(page, "Great");
  await expect(page.getByRole("img", { name: "Readiness 100 of 100, ready" })).toBeVisible();
  await expect(region(page, "Readiness")).toContainText("SleepNot counted");
  await expect
    .poll(() => member.list("readiness-scores"))
    .toMatchObject([{ date: TODAY, score: 100, band: "ready" }]);
  await expectAccessible(page);
});

test("Acceptance 9: Sleep vs Spending card", async ({ page, member, open }) => {
  async function live(from, until) {
    for (let back = from; back < until; back++) {
      const [date, isShort] = [shiftDay(TODAY, -back), back % 2];
      await member.call("POST", "/sleep-nights", { date, minutesAsleep: isShort ? 300 : 480 });
      await member.call("POST", "/transactions", {
        date,
        amount: isShort ? -60 : -20,
        merchant: "Kiosk",
      });
    }
  }
  const card = region(page, "Sleep vs Spending");
  await member.call("POST", "/profiles", { sleepConnected: true });
  await live(0, 10);
  await open("/insights");
  await expect(card).toContainText("Needs 4 more days");
  await live(10, 20);
  await page.reload();
  await expect(card).toContainText("After under 6 h$60.00");
  await expect(card).toContainText("After 7 h or more$20.00");
  expect(await member.list("sleep-nights")).toHaveLength(20);
});

test("Acceptance 10: offline check-in", async ({ page, context, member, open }) => {
  await open("/");
  await expect(exactButton(page, "Check in")).toBeVisible();
  await context.setOffline(true);
  await checkIn(page, "Low");
  await expect(text(page, "1 rep and 1 set this week")).toBeVisible();
  await expect(text(page, "Showing saved data.")).toBeVisible();
  expect(await member.list("check-ins")).toEqual([]);
  await context.setOffline(false);
  await expect.poll(() => member.list("check-ins")).toMatchObject([{ mood: 2, date: TODAY }]);
});

test("a notice about the daily figure is in view, and a check-in needs only the keyboard", async ({
  page,
  member,
  open,
}) => {
  await member.call("POST", "/habits", { name: "Cook" });
  await open("/");
  await expect(exactButton(page, "Count it")).toBeInViewport({ ratio: 1 });
  await exactButton(page, "Check in").press("Enter");
  await page.getByRole("radio", { name: "Good" }).press("Space");
  await exactButton(page, "Bored").press("Space");
  await page.getByRole("switch", { name: "Cook" }).press("Space");
  await exactButton(page, "Save check-in").press("Enter");
  await expect.poll(() => member.list("check-ins")).toMatchObject([{ mood: 4, tags: ["bored"] }]);
  await expect.poll(() => member.list("habit-logs")).toMatchObject([{ kept: true }]);
});

test("an urge can pass, be given in to, or name its goal on the spot", async ({
  page,
  member,
  open,
}) => {
  await open("/impulse");
  await exactButton(page, "It passed").click();
  await exactButton(page, "Feeling the pull?").click();
  await exactButton(page, "Bought it anyway").click();
  await exactButton(page, "Feeling the pull?").click();
  await field(page, "Amount (optional)").fill("12.5");
  await field(page, "Name a goal").fill("Piano");
  await exactButton(page, "Move to goal").click();
  await field(page, "Target").fill("900");
  await exactButton(page, "Move to goal").click();
  await expect.poll(() => member.list("goals")).toMatchObject([{ name: "Piano", saved: 12.5 }]);
  const outcomes = (await member.list("impulse-events")).map(({ outcome }) => outcome);
  expect(outcomes).toEqual(["redirected", "purchased", "dismissed"]);
});

test("a goal is made, reached, archived and deleted", async ({ page, open }) => {
  await open("/goals");
  await exactButton(page, "New goal").click();
  await field(page, "Name").fill("Bike");
  await field(page, "Target amount").fill("130");
  await exactButton(page, "Save goal").click();
  await exactButton(page, /Bike/).click();
  await exactButton(page, "Add a contribution").click();
  await field(page, "Amount").fill("130");
  await exactButton(page, "Add to goal").click();
  await expect(text(page, "Reached")).toBeVisible();
  await expectAccessible(page);
  await exactButton(page, "Archive goal").click();
  await expect(exactButton(page, "Restore goal")).toBeVisible();
  await exactButton(page, "Delete goal").click();
  await exactButton(page, "Delete").click();
  await expect(text(page, "Name the thing you actually want.")).toBeVisible();
});

test("the cards wait for data, and a browser says that it has no health store", async ({
  page,
  open,
}) => {
  await open("/insights");
  for (const name of ["Mood vs spend", "Habit impact"]) {
    await expect(region(page, name)).toContainText("Needs 14 more days");
  }
  await exactButton(page, "Connect sleep").click();
  await expect(text(page, "This device has no health store.")).toBeVisible();
});

test.describe("late at night", () => {
  test.use({ now: `${TODAY}T22:00:00Z` });

  test("the button leads Today, with a banner in place of a notification", async ({
    page,
    member,
    open,
  }) => {
    let row;
    for (const date of ["2026-06-17", "2026-06-19"]) {
      const purchase = {
        date,
        amount: -9,
        merchant: "Kiosk",
        postedAt: `${date}T23:00:00Z`,
        timeKnown: true,
      };
      row = await member.call("POST", "/transactions", purchase);
    }
    await member.call("POST", "/check-ins", {
      mood: 2,
      tags: ["bored"],
      at: "2026-06-20T00:30:00Z",
    });
    await open("/");
    await expect(text(page, "This is when you tend to spend")).toBeVisible();
    const topOf = async (name) => (await exactButton(page, name).boundingBox()).y;
    expect(await topOf("Feeling the pull?")).toBeLessThan(await topOf(/^Remaining today/));
    await open(`/transaction/${row.id}`);
    await expect(text(page, "Low (2 of 5), bored")).toBeVisible();
  });
});
