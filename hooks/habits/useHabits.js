import { useState } from "react";
import { useToast } from "../../components/ui";
import { FieldError } from "../../utils/FieldError.js";
import { habitWeeks, reserveBalance } from "../../utils/habits/index.js";
import { useBook, useMoney, useRecordActions, useToday } from "../store";

export function useHabits() {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const toast = useToast();
  const { create } = useRecordActions();
  const [refusal, setRefusal] = useState(null);
  const weeks = habitWeeks(book, today);
  const balance = reserveBalance(book);

  function cashIn(log) {
    try {
      const { label, amount } = create("reward-payouts", { habitLogId: log.id });
      toast(`${label}: ${money(amount)} cashed in. Enjoy it.`);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      setRefusal({ habitId: log.habitId, message: error.message, balance });
    }
  }

  return {
    book,
    today,
    balance,
    active: weeks.filter(({ habit }) => !habit.archived),
    archived: weeks.filter(({ habit }) => habit.archived),
    mark: (habit, date, kept) => create("habit-logs", { habitId: habit.id, date, kept }),
    cashIn,
    /** Why the habit's last cash-in was refused, until the reserve changes. */
    refusalFor: ({ id }) =>
      refusal?.habitId === id && refusal.balance === balance ? refusal.message : null,
  };
}
