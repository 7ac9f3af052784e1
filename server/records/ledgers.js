import { Ledger } from "./ledger.js";
import { MemberTransaction, NEEDS_WRITING } from "./MemberTransaction.js";
import { metTombstone } from "./saving.js";

function queuePerMember() {
  const tails = new Map();
  return (userId, work) => {
    const result = (tails.get(userId) ?? Promise.resolve()).then(work);
    const leave = () => tails.get(userId) === tail && tails.delete(userId);
    const tail = result.then(leave, leave);
    tails.set(userId, tail);
    return result;
  };
}

/** `readLedger` and `writeLedger`, as ledger.js describes them. */
export function ledgersOn({ settings, database, keyring, now, report, openHooks }) {
  const inTurn = queuePerMember();
  const terms = { report, megabytes: settings.memberStorageMegabytes };

  function run(userId, mode, work) {
    const member = new MemberTransaction({ database, keyring }, userId, mode);
    const transact = () =>
      member.run(async () => {
        const ledger = new Ledger(member, new Date(now()).toISOString(), terms);
        for (const hook of openHooks) await hook(ledger);
        member.startWork();
        const result = await work(ledger);
        await ledger.save();
        return result;
      });
    // Writers wait here, not on the row lock with a connection each. On the embedded database
    // readers wait too, so that they never see a long write between its slices.
    const result = mode.writing || database.embedded ? inTurn(userId, transact) : transact();
    return result.catch((error) => {
      if (error.code === NEEDS_WRITING && !mode.writing)
        return run(userId, { writing: true }, work);
      if (mode.wary || !metTombstone(error)) throw error;
      return run(userId, { writing: true, wary: true }, work);
    });
  }

  return {
    writeLedger: (userId, work) => run(userId, { writing: true }, work),
    readLedger: (userId, work) => run(userId, { writing: false }, work),
  };
}
