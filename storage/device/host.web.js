import { z } from "zod";

// The page's security policy forbids eval, and the browser logs an error when zod tries it out.
z.config({ jitless: true });

const NOT_SECURE =
  "A browser can encrypt your data only over HTTPS, or at localhost on the server's own machine. At this address, use the phone app.";
const BROWSERS = { Edg: "Edge", Firefox: "Firefox", Chrome: "Chrome", Safari: "Safari" };

export function serverAddress() {
  return window.location.origin;
}

export function deviceName() {
  const mark = Object.keys(BROWSERS).find((name) => navigator.userAgent.includes(`${name}/`));
  return mark ? `${BROWSERS[mark]} browser` : "Web browser";
}

export function watchForeground(onChange) {
  const report = () => onChange(document.visibilityState === "visible");
  const listening = new AbortController();
  document.addEventListener("visibilitychange", report, { signal: listening.signal });
  window.addEventListener("online", report, { signal: listening.signal });
  return () => listening.abort();
}

/** Two tabs would overwrite each other's queue, so the newest takes over and the other stops. */
export function claimStorage(onLost) {
  if (!window.isSecureContext) throw new Error(NOT_SECURE);
  return new Promise((resolve) => {
    const holdForever = () => new Promise(() => resolve());
    navigator.locks.request("habit-budget/storage", { steal: true }, holdForever).catch(onLost);
  });
}
