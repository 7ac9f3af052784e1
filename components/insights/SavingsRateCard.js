import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { openInsight, openRows } from "../../hooks/insights";
import { SIZE, SPACE } from "../../src/design";
import { monthTitle, shortMonthName } from "../../utils/dateLabels.js";
import { incomeAndSpending, percentText } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { BarChart } from "../charts";
import {
  Column,
  Divider,
  Footnote,
  Icon,
  Inline,
  roomNow,
  Text,
  Touchable,
  useFirstOf,
} from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { monthBar } from "./MonthChart";

const SERIES = [
  { name: "Income", tone: "good" },
  { name: "Spending", tone: "accent" },
];

/** Four columns have no room for a longer figure, and each month then takes two lines. */
const LONGEST_IN_COLUMNS = { roomy: 9, narrow: 7 };

function overallText({ count, rate, kept }, format) {
  if (rate === null) return "A savings rate needs a whole month of income";
  const span = countOf(count, "whole month");
  return kept < 0
    ? `You spent ${format(-kept)} more than came in over ${span}`
    : `You kept ${percentText(rate)} of your income over ${span}`;
}

function Rate({ rate, target, style }) {
  const isMet = rate !== null && target !== null && Math.round(rate * 100) >= target;
  const tone = isMet ? "good" : rate < 0 ? "bad" : "text";
  return (
    <Inline gap="xxs" style={style}>
      {isMet && <Icon name="check" tone={tone} size={SIZE.smallIcon} />}
      <Text variant={rate <= -10 ? "caption" : "amount"} tone={rate === null ? "muted" : tone}>
        {rate === null ? "–" : percentText(rate)}
      </Text>
    </Inline>
  );
}

function Figure({ name, month, amount, strong, isStacked, onPress }) {
  return (
    <Touchable
      label={`${name} in ${monthTitle(month)}: ${amount}`}
      onPress={onPress}
      style={[styles.figure, !isStacked && styles.grow]}
    >
      {isStacked && <Footnote>{name}</Footnote>}
      <Text tabular align={isStacked ? undefined : "right"} variant={strong ? "strong" : "body"}>
        {amount}
      </Text>
    </Touchable>
  );
}

function MonthLine({ line, format, ...look }) {
  const { month, income, spent } = line;
  const { strong, isStacked } = look;
  const isShortened = !isStacked && roomNow().isNarrow;
  const title = (
    <Text
      variant={strong || isStacked ? "label" : "small"}
      tone={strong || isStacked ? "text" : "muted"}
      style={!isStacked && styles.month}
    >
      {shortMonthName(month)} {isShortened ? `’${month.slice(2, 4)}` : month.slice(0, 4)}
    </Text>
  );
  const figures = (
    <>
      <Figure
        name="Income"
        amount={format(income)}
        {...{ month, ...look }}
        onPress={() => openRows({ month, type: "income" })}
      />
      <Figure
        name="Spending"
        amount={format(spent)}
        {...{ month, ...look }}
        onPress={() => openInsight("month", { month })}
      />
    </>
  );
  return (
    <>
      <Divider />
      {isStacked ? (
        <Column gap="none" style={styles.stack}>
          <Inline spread>
            {title}
            <Rate {...line} />
          </Inline>
          <Inline wrap gap="xl" style={styles.stackedFigures}>
            {figures}
          </Inline>
        </Column>
      ) : (
        <Inline gap="xs">
          {title}
          {figures}
          <Rate {...line} style={styles.rate} />
        </Inline>
      )}
    </>
  );
}

export function SavingsRateCard({ book, today, money, daysNeeded, count }) {
  const [selected, setSelected] = useState(null);
  const { months, together } = useMemo(
    () => incomeAndSpending(book, today, count),
    [book, today, count],
  );
  const [lines, more] = useFirstOf(months.filter(({ state }) => state !== "gap").reverse(), 12);
  const format = (amount) => money(amount, { whole: true });
  const { isNarrow, hasLargeText } = roomNow();
  const largest = Math.max(0, ...lines.flatMap(({ income, spent }) => [income, spent]));
  const isStacked =
    hasLargeText || format(largest).length > LONGEST_IN_COLUMNS[isNarrow ? "narrow" : "roomy"];
  const overall = overallText(together, format);
  const bars = months.map((each) => ({
    ...monthBar(each, months.length),
    values: each.state === "gap" ? [null, null] : [each.income, each.spent],
  }));
  const heading = (text, style) => (
    <Text variant="caption" tone="muted" align="right" style={style}>
      {text}
    </Text>
  );
  return (
    <EvidenceCard
      title="Income and spending"
      subtitle={overall}
      daysNeeded={daysNeeded}
      promise="What came in, what went out, and the share that you kept."
    >
      <BarChart
        {...{ bars, format }}
        series={SERIES}
        summary={`Income and spending by month. ${overall}.`}
        selectedKey={selected}
        onSelect={(month) => setSelected(month === selected ? null : month)}
        height={150}
      />
      <Column gap="none">
        {!isStacked && (
          <Inline gap="xs" style={styles.headings}>
            {heading("", styles.month)}
            {heading("Income", styles.grow)}
            {heading("Spending", styles.grow)}
            {heading("Kept", styles.rate)}
          </Inline>
        )}
        {lines.map((line) => (
          <MonthLine
            key={line.month}
            {...{ line, format, isStacked }}
            strong={line.month === selected}
          />
        ))}
      </Column>
      {more}
      <Footnote>
        The percentage is the share of a whole month’s income that you kept. A tick shows that it
        met your savings percentage.
      </Footnote>
    </EvidenceCard>
  );
}

const styles = StyleSheet.create({
  headings: { minHeight: SIZE.chip },
  month: { width: "20%" },
  grow: { flex: 1 },
  stack: { paddingVertical: SPACE.sm },
  stackedFigures: { rowGap: 0 },
  figure: { minHeight: SIZE.target, justifyContent: "center" },
  rate: { width: "20%", justifyContent: "flex-end" },
});
