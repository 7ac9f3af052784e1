import { router, useLocalSearchParams } from "expo-router";
import {
  BiggestDifferences,
  MonthOutcome,
  OtherMonths,
  SuggestedPercent,
} from "../../../components/outlook";
import { EmptyView, MonthStepper, Screen } from "../../../components/ui";
import { useMonthReview } from "../../../hooks/outlook/useMonthReview";
import { useWholeHistory } from "../../../hooks/store";
import { monthTitle } from "../../../utils/dateLabels.js";

const show = (month) => router.setParams({ month });

export default function MonthReviewRoute() {
  useWholeHistory();
  const { month } = useLocalSearchParams();
  const { book, review, months, reviewFor, isAwaited, finish } = useMonthReview(month);
  if (!review) {
    const toLatest = (latest) => ({
      title: `Review ${monthTitle(latest)}`,
      onPress: () => show(latest),
    });
    return (
      <Screen title="Month review" back="/budget">
        <EmptyView
          icon="calendar"
          title="Nothing to review for this month"
          message="A month’s review is ready on the 1st of the next."
          actions={months.slice(0, 1).map(toLatest)}
        />
      </Screen>
    );
  }
  // The key starts each month at the top of the page.
  return (
    <Screen key={month} title="Month review" back="/budget">
      <MonthStepper month={month} first={months.at(-1)} last={months[0]} onChange={show} />
      {review.isEmpty ? (
        <EmptyView
          icon="file"
          title="No transactions in this month"
          message="Import its statement to see how it went."
          actions={[{ title: "Go to accounts", onPress: () => router.push("/accounts") }]}
        />
      ) : (
        <>
          <MonthOutcome review={review} />
          <BiggestDifferences review={review} book={book} />
          <SuggestedPercent {...{ review, isAwaited, finish }} />
        </>
      )}
      <OtherMonths shown={month} months={months} reviewFor={reviewFor} onChoose={show} />
    </Screen>
  );
}
