import { FIXED_CODE } from "../standIn.js";

/** Signs in on the page as a member would, and waits until the sign-in screen has gone. */
export async function signInOn(page, email) {
  await page.goto("/sign-in");
  const emailField = page.getByRole("textbox", { name: /email/i });
  await emailField.fill(email);
  await emailField.press("Enter");
  await page.getByRole("textbox", { name: /code/i }).fill(FIXED_CODE);
  await page.waitForURL((url) => url.pathname !== "/sign-in");
}

/** Moves to a route inside the running app, without loading the page again. */
export function goTo(page, route) {
  return page.evaluate((href) => {
    window.history.pushState(null, "", href);
    window.dispatchEvent(new PopStateEvent("popstate"));
  }, route);
}
