// A few listeners on the page, so that no control needs its own.
const STEPS = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };
const LAYER = "[data-layer]";
const LEAVE = "[role=main] :is([aria-label=Back], [aria-label=Close])";

const lastFocusIn = new WeakMap();
let isByKeyboard = false;
let isEscaping = false;

function shownIn(scope, selector) {
  return [...scope.querySelectorAll(selector)].filter(
    (each) => !each.closest("[aria-hidden=true]"),
  );
}

function peersOf(control) {
  const group = control.closest("[role=radiogroup], [role=tablist]");
  if (group) return { peers: [...group.children], wraps: true };
  const sheet = control.matches("[aria-pressed]") && control.closest("[aria-modal]");
  return { peers: sheet ? shownIn(sheet, "[aria-pressed]") : [] };
}

function followArrow(event) {
  const { key, target } = event;
  const { peers, wraps } = peersOf(target);
  if (!peers.includes(target)) return;
  const leftOf = (control) => Math.round(control.getBoundingClientRect().left);
  const isInColumn = !wraps && ["ArrowUp", "ArrowDown"].includes(key);
  const line = isInColumn ? peers.filter((peer) => leftOf(peer) === leftOf(target)) : peers;
  const place = line.indexOf(target) + STEPS[key];
  const next = wraps ? line.at(place % line.length) : line[place];
  if (!next) return;
  event.preventDefault();
  next.focus();
  if (next.matches("[role=radio]")) next.click();
}

// A list of years of transactions lies between a tab's screen and the tab bar.
function leaveByEscape() {
  const [back] = shownIn(document, LEAVE);
  if (back) back.click();
  else shownIn(document, "[role=tab][aria-selected=true]")[0]?.focus();
}

document.addEventListener("pointerdown", () => (isByKeyboard = false), true);

document.addEventListener(
  "keydown",
  (event) => {
    if (event.key === "Tab") isByKeyboard = true;
    if (event.key === "Escape")
      isEscaping = !event.isComposing && !document.querySelector("[aria-modal]");
    if (event.key in STEPS && !event.altKey && !event.metaKey) followArrow(event);
  },
  true,
);

// A Modal closes when Escape is let go, so a question opened any earlier would close at once.
document.addEventListener(
  "keyup",
  ({ key }) => {
    if (key === "Escape" && isEscaping) leaveByEscape();
    isEscaping = false;
  },
  true,
);

document.addEventListener("focusin", ({ target }) => {
  for (let layer = target.closest(LAYER); layer; layer = layer.parentElement.closest(LAYER)) {
    lastFocusIn.set(layer, target);
  }
});

/** For a member who is using Tab: back to where the focus last was on this screen, or to its start. */
export function focusScreen(layer) {
  if (!isByKeyboard) return;
  const last = lastFocusIn.get(layer);
  const stops = shownIn(layer, "button:enabled, input, [tabindex='0']");
  (stops.includes(last) ? last : stops[0])?.focus();
}
