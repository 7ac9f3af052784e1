import { router } from "expo-router";
import { useMoney } from "../../hooks/store";
import { usePlanChoice } from "../../hooks/usePlanChoice";
import { basisSource } from "../../utils/budget/index.js";
import { countOf } from "../../utils/wording.js";
import { Button, Card, Column, Divider, Footnote, Inline, Sheet, Text } from "../ui";

function Step({ title, detail, value, isResult }) {
  return (
    <>
      {isResult && <Divider />}
      <Inline accessible yields align="flex-start">
        <Column gap="none" grow>
          <Text variant={isResult ? "strong" : "body"}>{title}</Text>
          <Footnote>{detail}</Footnote>
        </Column>
        <Text tabular variant={isResult ? "amount" : "body"}>
          {value}
        </Text>
      </Inline>
    </>
  );
}

export function ArithmeticSheet({ budget, onClose }) {
  const money = useMoney();
  const choose = usePlanChoice();
  const less = (amount) => money(-amount, { signed: true });
  const isJoiningCounted = budget.spentBeforeJoining > 0;

  function openBudget() {
    onClose();
    router.push("/budget");
  }

  return (
    <Sheet
      title="How today's figure is worked out"
      onClose={onClose}
      footer={<Button title="Open the budget" variant="secondary" onPress={openBudget} />}
    >
      <Card>
        <Step title="Income basis" detail={basisSource(budget)} value={money(budget.incomeBasis)} />
        <Step
          title={`Savings target, ${budget.savingsPercent}%`}
          value={less(budget.savingsTarget)}
        />
        <Step isResult title="Spendable" value={money(budget.spendable)} />
        <Step title="Spent this month" value={less(budget.spent)} />
        {budget.billsShifted !== 0 && (
          <Step
            title={budget.billsShifted > 0 ? "Bills paid ahead" : "Another month's bills"}
            detail="A bill counts in the month that it is due"
            value={less(budget.billsShifted)}
          />
        )}
        {isJoiningCounted && (
          <Step title="Spent before joining" value={less(budget.spentBeforeJoining)} />
        )}
        {budget.billsStillDue > 0 && (
          <Step title="Bills still due" value={less(budget.billsStillDue)} />
        )}
        <Step
          isResult
          title={budget.overspend ? "Over budget" : "Left this month"}
          value={money(budget.overspend || budget.left)}
        />
        <Step title="Days left, today included" value={`÷ ${countOf(budget.daysLeft, "day")}`} />
        <Step
          isResult
          title="Remaining today"
          detail={budget.overspend ? "It never goes below zero" : null}
          value={money(budget.remainingToday)}
        />
      </Card>
      <Footnote>
        A purchase is spread over the days left, so the figure falls by less than you spend.
      </Footnote>
      {budget.joiningShare > 0 && (
        <Button
          variant="quiet"
          title={`${isJoiningCounted ? "Stop counting" : "Count"} the days before I joined`}
          onPress={() => choose({ beforeJoining: isJoiningCounted ? "declined" : "counted" })}
        />
      )}
    </Sheet>
  );
}
