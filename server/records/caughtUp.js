// Most syncs have nothing to send or fetch. A process remembers the cursor that it last found to be
// a member's newest, and answers it at once while the database shows no later change.
import { QUARTER_HOUR_MS } from "../../utils/durations.js";

export function caughtUpCursors(now) {
  const members = new Map();
  let period = null;

  // So that the hooks see each new day.
  function forgetIfOld() {
    const current = Math.floor(now() / QUARTER_HOUR_MS);
    if (current !== period) members.clear();
    period = current;
  }

  return {
    /** `dueTimes` are the instants at which hooks next have work. */
    remember({ userId, member, now: checkedAt }, cursor, dueTimes) {
      forgetIfOld();
      if (Math.floor(Date.parse(checkedAt) / QUARTER_HOUR_MS) !== period) return;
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
