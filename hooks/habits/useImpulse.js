import { router, useLocalSearchParams } from "expo-router";
import { useRef } from "react";
import { leaveScreen, useRecordForm, useToast } from "../../components/ui";
import { FieldError } from "../../utils/FieldError.js";
import { goalsOf, latestCheckIn } from "../../utils/habits/index.js";
import { readTypedAmount } from "../../utils/money.js";
import { validFields } from "../../utils/records/changes.js";
import { useBook, useMoney, useRecordActions, useToday } from "../store";

const MIDDLE_MOOD = 3;
const CONFIRMATIONS = {
  purchased: "Noted, with no judgement. Noticing it is the habit.",
  dismissed: "You let it pass. Well done.",
};

export function useImpulse() {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const toast = useToast();
  const { create } = useRecordActions();
  const { from } = useLocalSearchParams();
  const chosen = useRef(null);
  const isSaved = useRef(false);
  const goals = goalsOf(book).filter(({ status }) => status !== "archived");
  const mood = latestCheckIn(book, today)?.mood ?? MIDDLE_MOOD;
  const form = useRecordForm(
    { amount: "", note: "", mood, goalId: "", name: "", target: "" },
    save,
  );
  const goal = goals.find(({ id }) => id === form.values.goalId) ?? goals[0];

  function redirect(event, { name, target }) {
    if (event.amount === null) throw new FieldError("amount", "Enter the amount to move.");
    const into = goal ?? create("goals", { name, target: readTypedAmount(target, "target") });
    const impulseEventId = create("impulse-events", event).id;
    create("goal-contributions", { goalId: into.id, amount: event.amount, impulseEventId });
    const saved = (into.saved ?? 0) + event.amount;
    return `${money(event.amount)} moved to ${into.name}. Now ${money(saved)} of ${money(into.target)}.`;
  }

  function save(values) {
    // A second tap may land while the screen is closing.
    if (isSaved.current) return;
    const outcome = chosen.current;
    const at = new Date().toISOString();
    const amount = readTypedAmount(values.amount);
    // Checked before anything is written, so that a mistake leaves no goal or event behind.
    const event = validFields("impulse-events", { ...values, amount, outcome, at, date: today });
    if (outcome === "redirected") toast(redirect(event, values));
    else toast(CONFIRMATIONS[create("impulse-events", event).outcome]);
    isSaved.current = true;
    // Going to Today by its address draws every tab again, so it is done only from elsewhere.
    if (from === "today") leaveScreen("/");
    else router.dismissTo("/");
  }

  function finish(outcome) {
    chosen.current = outcome;
    form.submit();
  }

  return { form, goals, goal, finish };
}
