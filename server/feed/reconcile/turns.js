import { setImmediate as nextTurn } from "node:timers/promises";

const ITEMS_A_TURN = 2_000;

/** Like `forEach`, but lets the server answer other members along the way. */
export async function inTurns(items, work) {
  let count = 0;
  for (const item of items) {
    work(item, count);
    if (++count % ITEMS_A_TURN === 0) await nextTurn();
  }
}
