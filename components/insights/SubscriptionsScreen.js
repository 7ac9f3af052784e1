import { router } from "expo-router";
import { useMemo } from "react";
import { openInsight, useInsights } from "../../hooks/insights";
import { CADENCES } from "../../utils/bills/index.js";
import { daysApart } from "../../utils/calendar.js";
import { shortDate } from "../../utils/dateLabels.js";
import { daysOfSaving, repeatingCosts, savingDaysText } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import {
  Button,
  Column,
  EmptyView,
  roomNow,
  Row,
  RowGroup,
  Screen,
  Text,
  Tile,
  Tiles,
} from "../ui";
import { EvidenceCard } from "./EvidenceCard";

const RISE_IS_NEWS_FOR_DAYS = 365;

function CostLine({ line, today, money }) {
  const { merchant, cadence, amount, dueDate, rise } = line;
  const { label } = CADENCES[cadence];
  const { isCramped } = roomNow();
  const monthly = money(line.monthlyCost);
  const yearly = `${money(line.yearlyCost, { whole: true })} a year`;
  const costs = (
    <Column gap="none" align="flex-end">
      <Text variant="amount">{monthly}</Text>
      <Text tabular variant="small" tone="muted">
        {yearly}
      </Text>
    </Column>
  );
  const notes = [
    isCramped && yearly,
    `${cadence === "monthly" ? label : `${money(amount)} ${label.toLowerCase()}`} · ${dueDate < today ? "due" : "next"} ${shortDate(dueDate, today)}`,
    rise &&
      daysApart(rise.date, today) <= RISE_IS_NEWS_FOR_DAYS &&
      `Up from ${money(rise.from)} on ${shortDate(rise.date, today)}`,
  ];
  return (
    <Row
      testID="repeat-line"
      title={merchant}
      subtitle={notes.filter(Boolean).join("\n")}
      {...(isCramped ? { value: monthly, valueTone: "text" } : { end: costs })}
      onPress={() => openInsight("merchant", { name: merchant })}
    />
  );
}

function Costs({ book, today, money }) {
  const { subscriptions, household } = useMemo(() => repeatingCosts(book, today), [book, today]);
  const savingDays = daysOfSaving(book, today, subscriptions.yearlyCost);
  const linesOf = ({ lines }) =>
    lines.map((line) => <CostLine key={line.key} {...{ line, today, money }} />);
  return (
    <>
      {subscriptions.lines.length === 0 ? (
        <EmptyView
          icon="subscriptions"
          title="No subscriptions found"
          message="A payment shows here once it has come round at least twice."
        />
      ) : (
        <>
          <Tiles>
            <Tile
              label="A month"
              value={money(subscriptions.monthlyCost)}
              detail={countOf(subscriptions.lines.length, "subscription")}
            />
            <Tile
              label="A year"
              value={money(subscriptions.yearlyCost)}
              detail={savingDays && `${savingDaysText(savingDays)} of saving`}
            />
          </Tiles>
          <RowGroup title="Cost a month">{linesOf(subscriptions)}</RowGroup>
        </>
      )}
      {household.lines.length > 0 && (
        <RowGroup
          title="Household bills"
          footnote={`${money(household.monthlyCost)} a month and ${money(household.yearlyCost)} a year, at the latest prices.`}
        >
          {linesOf(household)}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        title="Manage bills"
        onPress={() => router.push("/budget/bills")}
      />
    </>
  );
}

export function SubscriptionsScreen() {
  const insights = useInsights();
  return (
    <Screen back="/insights" title="Subscriptions" subtitle="Payments that keep coming round.">
      {insights.daysNeeded > 0 ? (
        <EvidenceCard
          title="Repeating payments"
          daysNeeded={insights.daysNeeded}
          promise="Each subscription with its monthly and yearly cost."
        />
      ) : (
        <Costs {...insights} />
      )}
    </Screen>
  );
}
