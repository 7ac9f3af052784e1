function walk(steps, sign) {
  let [balance, held, checked, gap] = [null, 0, 0, null];
  for (const step of steps) {
    if (balance !== null) balance += sign * step.amount;
    if (step.balance === null) continue;
    if (balance !== null) {
      checked++;
      if (balance === step.balance) held++;
      else gap ??= step;
    }
    balance = step.balance;
  }
  return { sign, held, checked, gap, share: held / (checked || 1) };
}

/**
 * Follows a running balance through `{ amount, balance }` steps, oldest or newest first, rising
 * (`sign` 1) or falling with the amounts. Gives the reading that holds best, its first `gap` and
 * the `last` step in time that has a balance.
 */
export function followBalances(steps) {
  const orders = [steps, steps.toReversed()];
  if (steps[0]?.date > steps.at(-1)?.date) orders.reverse();
  const isDated = steps[0]?.date !== steps.at(-1)?.date;
  const readings = orders.flatMap((ordered, index) =>
    // Against the dates, only the usual sign is tried: equal amounts would fit the other as well.
    (isDated && index > 0 ? [1] : [1, -1]).map((sign) => ({ ...walk(ordered, sign), ordered })),
  );
  const isBetter = (b, a) => b.held > a.held || (b.held === a.held && b.sign > a.sign);
  let best = readings.reduce((a, b) => (isBetter(b, a) ? b : a));
  if (best.gap) {
    // A few banks give the balance as it stood before each row.
    const moved = orders[0].map((step) => ({
      ...step,
      balance: step.balance === null ? null : step.balance + step.amount,
    }));
    const before = { ...walk(moved, 1), ordered: moved };
    if (before.held > best.held) best = before;
  }
  return { ...best, last: best.ordered.findLast((step) => step.balance !== null) };
}
