import { useMonthReview } from "../../hooks/outlook/useMonthReview";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { monthName } from "../../utils/dateLabels.js";
import { monthAwaitingReview } from "../../utils/outlook/index.js";
import { Notice } from "../ui";
import { openReview } from "./PastMonths";

function ClosedMonthNotice({ month }) {
  const money = useMoney();
  const { review, finish } = useMonthReview(month);
  const [left, target] = [review.leftOver, review.budget.savingsTarget].map((amount) =>
    money(Math.abs(amount), { whole: true }),
  );
  const outcome = review.leftOver < 0 ? `You spent ${left} more than came in` : `${left} was left`;
  return (
    <Notice
      icon="calendar"
      title={`${monthName(month)} has closed`}
      message={
        review.isWhole && !review.behind && `${outcome}, against a savings target of ${target}.`
      }
      actions={[
        {
          title: `Review ${monthName(month)}`,
          variant: "secondary",
          onPress: () => openReview(month),
        },
      ]}
      onDismiss={() => finish()}
    />
  );
}

/** Offers last month's review until it is answered or dismissed. */
export function MonthReviewPrompt() {
  const month = monthAwaitingReview(useBook(), useToday());
  return month && <ClosedMonthNotice month={month} />;
}
