// Runs under both phones' presets. A browser forgives much that crashes a phone.
import { readdirSync } from "node:fs";
import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { CATEGORY } from "../../constants/categories.js";
import { openApp } from "../../test/app/openApp.js";
import { monthOf, shiftDay, shiftMonth } from "../../utils/calendar.js";

const TODAY = new Date().toISOString().slice(0, 10);
const NOT_FOR_MEMBERS = /_layout|\+not-found|sign-in|onboarding/;
const ROUTES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".js") && !NOT_FOR_MEMBERS.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.js$|\.js$/g, "")}`);
const SHEETS = {
  "/": "Check in",
  "/goals": "New goal",
  "/habits": "New habit",
  "/profile": /Notification window/,
};

function transaction(date, merchant, amount, categoryId) {
  const fields = { date, merchant, amount, categoryId };
  return ["transactions", (made) => ({ ...fields, accountId: made["linked-accounts"].id })];
}

function dayOfLife(back) {
  const date = shiftDay(TODAY, -back);
  const monthly = [
    transaction(date, "Employer", 4000_00, CATEGORY.Income),
    transaction(date, "Landlord", -1200_00, CATEGORY.Housing),
  ];
  return [
    ...(date.endsWith("-03") ? monthly : []),
    transaction(date, "Elm Market", -10_00 - 37 * back, CATEGORY.Groceries),
    ["check-ins", { mood: 1 + (back % 5), at: `${date}T00:00:00Z` }],
    ["sleep-nights", { date, minutesAsleep: back % 2 ? 300 : 480 }],
    ["habit-logs", ({ habits }) => ({ habitId: habits.id, date, kept: back % 4 === 0 })],
  ];
}

const LIFE = [
  ["profiles", { sleepConnected: true }],
  ["linked-accounts", { name: "Everyday", type: "checking" }],
  ["habits", { name: "Cook", rewardAmount: 15_00 }],
  ["goals", { name: "Bike", target: 500_00, dueDate: shiftDay(TODAY, 90) }],
  ["goal-contributions", ({ goals }) => ({ goalId: goals.id, amount: 100_00 })],
  ["bills", { merchant: "Gym", amount: 30_00, dueDate: TODAY }],
  ...Array.from({ length: 45 }, (_, step) => dayOfLife(132 - 3 * step)).flat(),
];

function addressOf(route, made) {
  const owner = { accounts: "linked-accounts", goal: "goals" }[route.split("/")[1]];
  const { id } = made[owner ?? "transactions"];
  const path = route.replace("[id]", id).replace("[month]", shiftMonth(monthOf(TODAY), -1));
  const query = { "/transaction/edit": `?id=${id}`, "/insights/merchant": "?name=Elm Market" };
  return path + (query[route] ?? "");
}

/** Words or numbers outside a Text, which a phone cannot draw. */
function looseText(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : [node.children ?? []].flat().flatMap(looseText);
}

test("every screen draws months of a member's records without a complaint", async () => {
  const complaints = [];
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!String(words[0]).includes("not wrapped in act")) complaints.push(words.join(" "));
    });
  }
  const made = await openApp("/", LIFE);

  function expectDrawn(route) {
    const loose = looseText({ children: screen.toJSON() });
    expect({ route, complaints, loose }).toEqual({ route, complaints: [], loose: [] });
  }

  for (const route of ROUTES) {
    const address = addressOf(route, made);
    await act(async () => router.navigate(address));
    expect(screen).toHavePathname(address.split("?")[0]);
    expectDrawn(route);
    if (SHEETS[route]) {
      await act(async () => fireEvent.press(screen.getByRole("button", { name: SHEETS[route] })));
      expectDrawn(`${route}, with its sheet`);
      await act(async () => fireEvent.press(screen.getByLabelText("Close")));
    }
    await act(async () => router.dismissTo("/"));
  }
});
