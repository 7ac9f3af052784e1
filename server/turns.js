// A request takes about six turns of the event loop, and waits for long work in each of them.
const TURN_MS = 6;
const ITEMS_BETWEEN_LOOKS = 100;

/** A `forEach` that now and then awaits `pause()`, so that the server answers other members. */
export function takingTurns(pause) {
  let turnStart = performance.now();
  return async function inTurns(items, work) {
    let count = 0;
    for (const item of items) {
      work(item, count);
      if (++count % ITEMS_BETWEEN_LOOKS > 0 || performance.now() - turnStart < TURN_MS) continue;
      await pause();
      turnStart = performance.now();
    }
  };
}
