/** It shows on the lock screen, so it names no amount and no merchant. */
const NUDGE_TEXT = "Feeling the pull? Take a breath, and think of what you are saving for.";

/** Gives `keep(times)`, after which exactly those nudges are scheduled. Calls never overlap. */
export function nudgeKeeper(sender) {
  let kept = null;
  let work = Promise.resolve();

  async function replace(times) {
    if (kept === times.join()) return;
    kept = null;
    await sender.cancelAll();
    for (const time of times) await sender.schedule(new Date(time), NUDGE_TEXT);
    kept = times.join();
  }

  return (times) => (work = work.catch(() => {}).then(() => replace(times)));
}
