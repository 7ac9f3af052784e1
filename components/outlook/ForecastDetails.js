import { router } from "expo-router";
import { openTransactions } from "../../hooks/links";
import { useMoney } from "../../hooks/store";
import { dayIn } from "../../utils/calendar.js";
import { monthName, ordinalDay } from "../../utils/dateLabels.js";
import { WHOLE } from "../../utils/money.js";
import { countOf } from "../../utils/wording.js";
import { Row, RowGroup, Text } from "../ui";
import { openReview } from "./PastMonths";

export function ForecastSum({ usual: { month, forecast, earlier } }) {
  const money = useMoney();
  const { spent, due, billsDue, perDay, daysAhead, everyday, total } = forecast;
  const basis = earlier.length > 0 ? "your earlier months" : "your budget";
  return (
    <RowGroup
      title="The forecast"
      footnote={`Everyday spending is this month’s pace, weighed with ${basis}. A large one-off purchase is not expected again.`}
    >
      <Row
        title="Spent so far"
        value={money(spent)}
        onPress={() => openTransactions({ month, type: "expense" })}
      />
      <Row
        title="Bills still due"
        subtitle={
          due.length > 0 ? `${countOf(due.length, "payment")}, set aside or suggested` : null
        }
        value={money(billsDue)}
        onPress={() => router.push("/budget/bills")}
      />
      <Row
        title="Everyday spending"
        subtitle={`About ${money(perDay, WHOLE)} a day for ${countOf(daysAhead, "day")}`}
        value={money(everyday)}
      />
      <Row
        title={`By the end of ${monthName(month)}`}
        end={<Text variant="amount">{money(total)}</Text>}
      />
    </RowGroup>
  );
}

export function EarlierMonths({ usual: { month, earlier, forecast, usualTotal } }) {
  const money = useMoney();
  if (earlier.length === 0) {
    return (
      <Text variant="small" tone="muted">
        Once your history covers a whole month, it is drawn here behind this one.
      </Text>
    );
  }
  const byNow = (amount) =>
    forecast.lastKnown > 0 &&
    `${money(amount, WHOLE)} by the ${ordinalDay(dayIn(month, forecast.lastKnown))}`;
  return (
    <RowGroup
      title="Earlier months"
      footnote={`Your usual month comes to ${money(usualTotal, WHOLE)}.`}
    >
      {[...earlier].reverse().map((each) => (
        <Row
          key={each.month}
          title={monthName(each.month)}
          subtitle={byNow(each.byNow)}
          value={money(each.total, WHOLE)}
          onPress={() => openReview(each.month)}
        />
      ))}
    </RowGroup>
  );
}
