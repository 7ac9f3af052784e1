import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { openInsight, openRows } from "../../hooks/insights";
import { SIZE } from "../../src/design";
import { monthTitle, shortMonthName } from "../../utils/dateLabels.js";
import { incomeAndSpending, percentText } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { BarChart } from "../charts";
import { Column, Divider, Footnote, Icon, Inline, Text, Touchable, useFirstOf } from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { monthBar } from "./MonthChart";

const SERIES = [
  { name: "Income", tone: "good" },
  { name: "Spending", tone: "accent" },
];

/** Four columns of figures have no room for more. */
const TABLE_SCALE = 1.3;

function overallText({ count, rate, kept }, format) {
  if (rate === null) return "A savings rate needs a whole month of income";
  const span = countOf(count, "whole month");
  return kept < 0
    ? `You spent ${format(-kept)} more than came in over ${span}`
    : `You kept ${percentText(rate)} of your income over ${span}`;
}

function Rate({ rate, target }) {
  const isMet = rate !== null && target !== null && Math.round(rate * 100) >= target;
  const tone = isMet ? "good" : rate < 0 ? "bad" : "text";
  return (
    <Inline gap="xxs" style={styles.rate}>
      {isMet && <Icon name="check" tone={tone} size={SIZE.smallIcon} />}
      <Text
        maxFontSizeMultiplier={TABLE_SCALE}
        variant={rate <= -10 ? "caption" : "amount"}
        tone={rate === null ? "muted" : tone}
      >
        {rate === null ? "–" : percentText(rate)}
      </Text>
    </Inline>
  );
}

function Figure({ label, text, strong, onPress }) {
  return (
    <Touchable label={`${label}: ${text}`} onPress={onPress} style={styles.figure}>
      <Text
        tabular
        maxFontSizeMultiplier={TABLE_SCALE}
        align="right"
        variant={text.length > 9 ? "caption" : strong ? "strong" : "body"}
      >
        {text}
      </Text>
    </Touchable>
  );
}

function MonthLine({ line, strong, format }) {
  const { month, income, spent } = line;
  return (
    <>
      <Divider />
      <Inline gap="xs">
        <Text
          variant={strong ? "label" : "small"}
          tone={strong ? "text" : "muted"}
          style={styles.month}
        >
          {shortMonthName(month)} {month.slice(0, 4)}
        </Text>
        <Figure
          label={`Income in ${monthTitle(month)}`}
          {...{ strong, text: format(income) }}
          onPress={() => openRows({ month, type: "income" })}
        />
        <Figure
          label={`Spending in ${monthTitle(month)}`}
          {...{ strong, text: format(spent) }}
          onPress={() => openInsight("month", { month })}
        />
        <Rate {...line} />
      </Inline>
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
        <Inline gap="xs" style={styles.headings}>
          {heading("", styles.month)}
          {heading("Income", styles.grow)}
          {heading("Spending", styles.grow)}
          {heading("Kept", styles.rate)}
        </Inline>
        {lines.map((line) => (
          <MonthLine key={line.month} {...{ line, format }} strong={line.month === selected} />
        ))}
      </Column>
      {more}
      <Footnote>
        Kept is the share of a whole month’s income that you did not spend. A tick shows that it met
        your savings percentage.
      </Footnote>
    </EvidenceCard>
  );
}

const styles = StyleSheet.create({
  headings: { minHeight: SIZE.chip },
  month: { width: "20%" },
  grow: { flex: 1 },
  figure: { flex: 1, minHeight: SIZE.target, justifyContent: "center" },
  rate: { width: "20%", justifyContent: "flex-end" },
});
