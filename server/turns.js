const TURN_MS = 6;
const ITEMS_BETWEEN_LOOKS = 100;

/**
 * For long work, so that the server answers other members: `pauseIfDue()` awaits `pause()` once a
 * turn is used up, and `inTurns` is a `forEach` that does so as it goes.
 */
export function takingTurns(pause) {
  let turnStart = performance.now();

  async function pauseIfDue() {
    if (performance.now() - turnStart < TURN_MS) return;
    await pause();
    turnStart = performance.now();
  }

  async function inTurns(items, work) {
    let count = 0;
    for (const item of items) {
      work(item, count);
      if (++count % ITEMS_BETWEEN_LOOKS === 0) await pauseIfDue();
    }
  }

  return { pauseIfDue, inTurns };
}
