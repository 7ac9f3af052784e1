import { useWholeHistory } from "../../hooks/store";
import { monthTitle } from "../../utils/dateLabels.js";
import { Button, Card, EmptyView, MonthStepper } from "../ui";
import { Headline } from "./parts";
import { RankedLines } from "./RankedLines";

/** One level of the drill-down: a month's total, its lines, and the way to its rows. */
export function MonthBreakdown({ stepper, notes, controls, onOpenAll, children, ...lines }) {
  useWholeHistory();
  const { ranking, money } = lines;
  return (
    <>
      <MonthStepper {...stepper} />
      {controls}
      {ranking.count === 0 ? (
        <EmptyView
          icon="calendar"
          title={`Nothing here for ${monthTitle(stepper.month)}`}
          message="Step to another month, or bring in a statement that covers this one."
        />
      ) : (
        <>
          <Headline amount={money(ranking.total)} notes={notes} />
          <Card>
            <RankedLines key={stepper.month} {...lines} />
          </Card>
          <Button
            variant="secondary"
            icon="list"
            title="See the transactions"
            onPress={onOpenAll}
          />
        </>
      )}
      {children}
    </>
  );
}
