import { useBudget } from "../../hooks/useBudget";
import { AdjustedNotice, JoiningOffer } from "./BudgetNotices";

const MOST_AT_ONCE = 2;

/** The most pressing notices. The others take their place as these are answered. */
export function TodayNotices() {
  const { budget } = useBudget();
  if (!budget) return null;
  return [
    budget.adjusted && <AdjustedNotice key="adjusted" budget={budget} />,
    budget.joiningOffer && <JoiningOffer key="joining" budget={budget} />,
  ]
    .filter(Boolean)
    .slice(0, MOST_AT_ONCE);
}
