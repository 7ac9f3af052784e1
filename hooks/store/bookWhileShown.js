import { selectBook } from "../../storage/selectors.js";

const waiting = new Set();

// All in one task, so that a screen's cards never disagree.
function afterNextPaint(work) {
  if (waiting.size === 0) requestAnimationFrame(() => setTimeout(runWaiting, 0));
  waiting.add(work);
}

function runWaiting() {
  const all = [...waiting];
  waiting.clear();
  for (const work of all) work();
}

/** A source for `useSyncExternalStore`. A covered screen is not drawn until just after it is back. */
export function bookWhileShown(store, navigation) {
  let book = selectBook(store.getState());
  let isBehind = false;
  return {
    subscribe(notify) {
      function catchUp() {
        isBehind = !navigation.isFocused();
        notify();
      }
      const stops = [
        store.subscribe(() => isBehind || catchUp()),
        navigation.addListener("focus", () => (isBehind ? afterNextPaint(catchUp) : notify())),
      ];
      return () => stops.forEach((stop) => stop());
    },
    read() {
      if (!isBehind && navigation.isFocused()) book = selectBook(store.getState());
      return book;
    },
  };
}
