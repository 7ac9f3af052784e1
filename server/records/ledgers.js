import { Ledger } from "./ledger.js";
import { MemberTransaction, NEEDS_WRITING } from "./MemberTransaction.js";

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
export function ledgersOn({ database, keyring, now, report, openHooks }) {
  const inTurn = queuePerMember();

  function run(userId, writing, work) {
    const member = new MemberTransaction({ database, keyring }, userId, writing);
    const transact = () =>
      member.run(async () => {
        const ledger = new Ledger(member, new Date(now()).toISOString(), report);
        for (const hook of openHooks) await hook(ledger);
        member.startWork();
        const result = await work(ledger);
        await ledger.save();
        return result;
      });
    // Writers wait here, not on the row lock with a connection each. On the embedded database
    // readers wait too, so that they never see a long write between its slices.
    return writing || database.embedded ? inTurn(userId, transact) : transact();
  }

  return {
    writeLedger: (userId, work) => run(userId, true, work),
    readLedger: (userId, work) =>
      run(userId, false, work).catch((error) => {
        if (error.code !== NEEDS_WRITING) throw error;
        return run(userId, true, work);
      }),
  };
}
