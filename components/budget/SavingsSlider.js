import { useRef, useState } from "react";
import { LIMITS } from "../../constants/limits.js";
import { useMoney } from "../../hooks/store";
import { useBudget } from "../../hooks/useBudget";
import { usePlanChoice } from "../../hooks/usePlanChoice";
import { Column, Inline, Slider, Text, Tile, Tiles } from "../ui";

const REST_MS = 150;

/**
 * The percentage is saved when the thumb is let go. `onRest` gets a trial percentage that the thumb
 * has stopped at, and undefined once there is none.
 */
export function SavingsSlider({ onRest }) {
  const [trialPercent, setTrialPercent] = useState();
  const { budget } = useBudget(trialPercent);
  const choose = usePlanChoice();
  const money = useMoney();
  const restTimer = useRef(null);
  if (!budget) return null;

  function move(percent) {
    setTrialPercent(percent);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => onRest(percent), REST_MS);
  }

  function save(percent) {
    clearTimeout(restTimer.current);
    choose({ savingsPercent: percent });
    setTrialPercent(undefined);
    onRest(undefined);
  }

  const { savingsPercent, savingsTarget, spendable, remainingToday } = budget;
  return (
    <>
      <Inline spread yields>
        <Column gap="none" grow>
          <Text variant="strong">Share of income to save</Text>
          <Text tabular variant="small" tone="muted">
            {`Leaves ${money(remainingToday)} a day`}
          </Text>
        </Column>
        <Text variant="metric">{`${savingsPercent}%`}</Text>
      </Inline>
      <Slider
        label="Savings percentage"
        max={LIMITS.savingsPercent}
        value={savingsPercent}
        valueText={`${savingsPercent}%, ${money(savingsTarget)} a month`}
        onChange={move}
        onCommit={save}
      />
      <Tiles>
        <Tile inset label="Savings target" value={money(savingsTarget)} />
        <Tile inset label="Spendable" value={money(spendable)} />
      </Tiles>
    </>
  );
}
