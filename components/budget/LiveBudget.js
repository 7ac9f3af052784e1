import { useState } from "react";
import { LIMITS } from "../../constants/limits.js";
import { useMoney } from "../../hooks/store";
import { useBudget } from "../../hooks/useBudget";
import { usePlanChoice } from "../../hooks/usePlanChoice";
import { useRestingValue } from "../../hooks/useRestingValue";
import { AfterFirstPaint, Card, Column, Inline, Panes, Slider, Text, Tile, Tiles } from "../ui";
import { CategoryProgress } from "./CategoryProgress";
import { RealityCheck } from "./RealityCheck";

/**
 * The slider and all that follows it. The percentage is saved when the thumb is let go. `income`
 * stands above the slider and the children after the categories; neither is drawn again as it moves.
 */
export function LiveBudget({ income, children }) {
  const [trialPercent, setTrialPercent] = useState();
  const { book, today, budget } = useBudget(trialPercent);
  const choose = usePlanChoice();
  // The thumb and its two figures never wait for the longer lists below them.
  const settled = useRestingValue(budget);
  if (!budget || !settled) return null;

  function save(savingsPercent) {
    choose({ savingsPercent });
    setTrialPercent(undefined);
  }

  return (
    <>
      <Panes side={<RealityCheck book={book} today={today} budget={settled} />}>
        {income}
        <SavingsCard budget={budget} onChange={setTrialPercent} onCommit={save} />
      </Panes>
      <AfterFirstPaint>
        <Panes side={children}>
          <CategoryProgress book={book} today={today} budget={settled} />
        </Panes>
      </AfterFirstPaint>
    </>
  );
}

function SavingsCard({ budget, ...slider }) {
  const money = useMoney();
  const { savingsPercent, savingsTarget, spendable, remainingToday } = budget;
  return (
    <Card gap="sm">
      <Inline spread yields>
        <Column gap="none" grow>
          <Text variant="strong">Share of income to save</Text>
          <Text tabular variant="small" tone="muted">
            Leaves {money(remainingToday)} a day
          </Text>
        </Column>
        <Text variant="metric">{savingsPercent}%</Text>
      </Inline>
      <Slider
        label="Savings percentage"
        max={LIMITS.savingsPercent}
        value={savingsPercent}
        valueText={`${savingsPercent}%, ${money(savingsTarget)} a month`}
        {...slider}
      />
      <Tiles>
        <Tile inset label="Savings target" value={money(savingsTarget)} />
        <Tile inset label="Spendable" value={money(spendable)} />
      </Tiles>
    </Card>
  );
}
