import { LIMITS } from "../../constants/limits.js";
import { useMoney } from "../../hooks/store";
import { savingsTargetOf } from "../../utils/budget/index.js";
import { Button, Card, Slider, Text, Tile, Tiles } from "../ui";
import { StepFrame } from "./StepFrame";

export function SavingsStep({ income, savingsPercent, setSavingsPercent, saveBudget, goBack }) {
  const money = useMoney();
  const target = savingsTargetOf({ total: income, count: 1 }, savingsPercent);
  return (
    <StepFrame
      step={2}
      title="How much of it will you save?"
      subtitle="Savings come off first, and the budget is built from the rest. You can change this at any time."
      back={goBack}
      footer={<Button title="Continue" onPress={saveBudget} />}
    >
      <Card>
        <Text variant="hero" align="center">{`${savingsPercent}%`}</Text>
        <Slider
          label="Savings percentage"
          max={LIMITS.savingsPercent}
          value={savingsPercent}
          valueText={`${savingsPercent}%`}
          onChange={setSavingsPercent}
        />
      </Card>
      <Tiles>
        <Tile
          label="You save"
          value={money(target)}
          detail={`${money(target * 12, { whole: true })} a year`}
          tone="good"
        />
        <Tile label="You can spend" value={money(income - target)} detail="each month" />
      </Tiles>
    </StepFrame>
  );
}
