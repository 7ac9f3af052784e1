// Most syncs have nothing to send or fetch. A process remembers the cursor that it last found to be
// a member's newest, and answers it at once while the database shows no later change.
import { MINUTE } from "../auth/durations.js";

// Midnight falls on a quarter hour in every time zone, so the hooks see each new day.
const FORGET_EVERY = 15 * MINUTE;

export function caughtUpCursors(now) {
  const members = new Map();
  let period = null;

  function forgetIfOld() {
    const current = Math.floor(now() / FORGET_EVERY);
    if (current !== period) members.clear();
    period = current;
  }

  return {
    /** `dueTimes` are the instants at which hooks next have work. */
    remember({ userId, member, now: checkedAt }, cursor, dueTimes) {
      forgetIfOld();
      if (Math.floor(Date.parse(checkedAt) / FORGET_EVERY) !== period) return;
      const until = Math.min(...dueTimes.filter(Boolean).map(Date.parse));
      members.set(userId, { cursor, lastChange: member.lastChange, until });
    },
    holds({ userId, lastChange }, cursor) {
      forgetIfOld();
      const known = members.get(userId);
      return known?.lastChange === lastChange && known.cursor === cursor && now() < known.until;
    },
  };
}
