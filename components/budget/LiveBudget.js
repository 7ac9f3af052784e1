import { useDeferredValue, useMemo, useState } from "react";
import { useBudget } from "../../hooks/useBudget";
import { AfterFirstPaint, Card, Panes } from "../ui";
import { CategoryProgress } from "./CategoryProgress";
import { RealityCheck } from "./RealityCheck";
import { SavingsSlider } from "./SavingsSlider";

/** The slider and all that follows it. `income` stands above it, and the children after the categories. */
export function LiveBudget({ income, children }) {
  const [restingPercent, setRestingPercent] = useState();
  const { book, today, budget } = useBudget(restingPercent);
  // The thumb and its figures never wait for the longer lists below them.
  const settled = useDeferredValue(useMemo(() => ({ book, today, budget }), [book, today, budget]));
  if (!budget || !settled.budget) return null;

  return (
    <>
      <Panes side={<RealityCheck {...settled} />}>
        {income}
        <Card gap="sm">
          <SavingsSlider onRest={setRestingPercent} />
        </Card>
      </Panes>
      <AfterFirstPaint>
        <Panes side={children}>
          <CategoryProgress {...settled} />
        </Panes>
      </AfterFirstPaint>
    </>
  );
}
