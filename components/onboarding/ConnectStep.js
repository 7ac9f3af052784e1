import { useBook } from "../../hooks/store";
import { monthsOf } from "../../utils/records/book.js";
import { FirstAccountChoices } from "../accounts";
import { SleepRows } from "../habits";
import { Button } from "../ui";
import { StepFrame } from "./StepFrame";

export function ConnectStep({ goBack, finish }) {
  const hasHistory = monthsOf(useBook(), "transactions").length > 0;
  return (
    <StepFrame
      step={3}
      title="Bring in your spending"
      subtitle="With a few months of history, the budget starts from how you really live. You can also do this later."
      back={goBack}
      footer={
        <Button
          title={hasHistory ? "See my budget" : "Skip for now"}
          variant={hasHistory ? "primary" : "secondary"}
          onPress={finish}
        />
      }
    >
      <FirstAccountChoices />
      <SleepRows />
    </StepFrame>
  );
}
