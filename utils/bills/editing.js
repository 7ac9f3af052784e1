/**
 * What to save of a bill's form. The schedule restarts from the date shown only when it or the amount
 * was changed, so a new name leaves a bill due on the 31st where it was.
 */
export function editedBillFields(
  { amount, cadence, dueDate, ...names },
  { bill, lapsed, ...standing },
) {
  const isSame =
    amount === standing.amount && cadence === bill.cadence && dueDate === standing.nextDate;
  const schedule = isSame && !lapsed ? {} : { amount, cadence, dueDate, skippedThrough: null };
  // A new name is only a label for a bill whose payments are already being matched.
  const paidTo =
    names.merchant !== bill.merchant && !bill.payee && standing.payments.at(-1)?.merchant;
  return { ...names, ...schedule, payee: names.payee ?? (paidTo || null) };
}
