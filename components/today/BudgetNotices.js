import { router } from "expo-router";
import { useMoney } from "../../hooks/store";
import { usePlanChoice } from "../../hooks/usePlanChoice";
import { adjustmentStory } from "../../utils/budget/index.js";
import { countOf } from "../../utils/wording.js";
import { Notice } from "../ui";

export function AdjustedNotice({ budget }) {
  const money = useMoney();
  const choose = usePlanChoice();
  return (
    <Notice
      icon={budget.incomeBasis > budget.seenBasis ? "rising" : "falling"}
      title="Budget adjusted"
      message={adjustmentStory(budget, money)}
      actions={[
        { title: "See why", variant: "secondary", onPress: () => router.push("/budget/income") },
      ]}
      onDismiss={() => choose({ seenBasis: budget.incomeBasis })}
    />
  );
}

export function JoiningOffer({ budget }) {
  const money = useMoney();
  const choose = usePlanChoice();
  const { amount, days, remainingToday } = budget.joiningOffer;
  return (
    <Notice
      icon="calendar"
      title="Starting mid-month?"
      message={
        `Spending is missing for ${countOf(days.length, "day")} before you joined. ` +
        `Counting ${money(amount)} as already spent, at an even pace, leaves ${money(remainingToday)} a day.`
      }
      actions={[
        { title: "Count it", onPress: () => choose({ beforeJoining: "counted" }) },
        { title: "No thanks", onPress: () => choose({ beforeJoining: "declined" }) },
      ]}
    />
  );
}
