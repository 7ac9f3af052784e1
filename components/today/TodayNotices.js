import { useBudget } from "../../hooks/useBudget";
import { billOfferFor, forecastFor, monthAwaitingReview } from "../../utils/outlook/index.js";
import { BillPrompt } from "../bills";
import { MonthReviewPrompt, RunOutNotice } from "../outlook";
import { AdjustedNotice, JoiningOffer } from "./BudgetNotices";

const MOST_AT_ONCE = 2;

/** The most pressing notices. The others take their place as these are answered. */
export function TodayNotices() {
  const { book, today, budget } = useBudget();
  if (!budget) return null;
  return [
    billOfferFor(book, today) && <BillPrompt key="bills" />,
    budget.adjusted && <AdjustedNotice key="adjusted" budget={budget} />,
    budget.joiningOffer && <JoiningOffer key="joining" budget={budget} />,
    monthAwaitingReview(book, today) && <MonthReviewPrompt key="review" />,
    forecastFor(book, today).runOut && <RunOutNotice key="runOut" />,
  ]
    .filter(Boolean)
    .slice(0, MOST_AT_ONCE);
}
