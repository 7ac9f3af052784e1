import { act, fireEvent, screen } from "expo-router/testing-library";
import { CATEGORY } from "../../constants/categories.js";
import { openApp } from "../../test/app/openApp";

const PURCHASE = [
  "transactions",
  { amount: -42_10, date: "2026-03-04", merchant: "Elm Market", categoryId: CATEGORY.Shopping },
];

function press(name) {
  return act(async () => fireEvent.press(screen.getByRole("button", { name })));
}

test("an empty list says what to do next", async () => {
  await openApp("/activities");
  expect(screen.getByText("No transactions yet. Link an account or add one.")).toBeVisible();
  expect(screen.getAllByRole("tab")).toHaveLength(5);
});

test("two taps change a category, also with no signal", async () => {
  await openApp("/activities", [PURCHASE]);
  await press("Shopping, change category of Elm Market");
  await press("Groceries");
  expect(screen.getByLabelText("Groceries, change category of Elm Market")).toBeVisible();
  expect(screen.getByText(/Apply to all from this merchant\?/)).toBeVisible();
});

test("a manual entry shows its error, then saves with the day from the phone's picker", async () => {
  await openApp("/transaction/new");
  fireEvent.changeText(screen.getByLabelText("Amount"), "12.345");
  fireEvent.changeText(screen.getByLabelText("Merchant"), "Corner Shop");
  await press("Save");
  expect(screen.getByText("Use at most 2 decimals.")).toBeVisible();

  fireEvent.changeText(screen.getByLabelText("Amount"), "12.34");
  await press(/^Date:/);
  fireEvent(
    screen.UNSAFE_getByProps({ mode: "date", display: "inline" }),
    "valueChange",
    {},
    new Date(2020, 1, 29, 23, 30),
  );
  await press("Save");
  expect(await screen.findByText("−$12.34")).toBeVisible();
  expect(screen.getByText("29 Feb 2020")).toBeVisible();
});
