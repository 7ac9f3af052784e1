import * as healthKit from "@kingstinct/react-native-healthkit";
import * as notifications from "expo-notifications";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { openApp } from "../../test/app/openApp.js";
import { FULL_DAY_MS, HOUR_MS } from "../../utils/durations.js";

// The test preset poses as Expo Go, which has no health store.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

const SLOW = { timeout: 30_000 };

function lateNight(daysAgo) {
  const date = new Date(Date.now() - daysAgo * FULL_DAY_MS).toISOString().slice(0, 10);
  const time = { postedAt: `${date}T22:00:00Z`, timeKnown: true };
  return ["transactions", { date, amount: -9_00, merchant: "Kiosk", ...time }];
}

test("a phone schedules nudges, opens the modal from one, and cancels them on signing out", async () => {
  await openApp("/profile", [lateNight(2), lateNight(3)]);
  await waitFor(() => expect(notifications.scheduled.length).toBeGreaterThan(0), SLOW);

  act(() => notifications.tap());
  expect(screen).toHavePathname("/impulse");
  fireEvent.press(screen.getByLabelText("Close"));

  fireEvent.press(await screen.findByText("Sign out"));
  fireEvent.press(await screen.findByLabelText("Sign out anyway", {}, SLOW));
  await waitFor(() => expect(notifications.scheduled).toEqual([]), SLOW);
});

test("connecting sleep brings last night into the score", async () => {
  const midnight = Date.parse(new Date().toISOString().slice(0, 10));
  healthKit.samples.push([midnight, midnight + 3.5 * HOUR_MS, 1]);
  await openApp("/profile");
  fireEvent.press(screen.getByText("Connect sleep"));
  fireEvent.press(screen.getByRole("tab", { name: "Today" }));
  expect(await screen.findByLabelText("Readiness 71 of 100, ready", {}, SLOW)).toBeTruthy();
});
