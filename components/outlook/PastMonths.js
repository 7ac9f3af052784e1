import { router } from "expo-router";
import { useState } from "react";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { monthName } from "../../utils/dateLabels.js";
import { closedMonths, monthVerdict } from "../../utils/outlook/index.js";
import { Chip, Inline, Row, RowGroup, Section } from "../ui";

const yearOf = (month) => month.slice(0, 4);

export function openReview(month) {
  router.push(`/budget/review/${month}`);
}

/** The way in to the reviews. Draws nothing until a month has closed. */
export function PastMonthsRow() {
  const [latest] = closedMonths(useBook(), useToday());
  if (!latest) return null;
  return (
    <RowGroup>
      <Row
        icon="calendar"
        title="Past months"
        subtitle={`How ${monthName(latest)} and the months before it went`}
        onPress={() => openReview(latest)}
      />
    </RowGroup>
  );
}

/** The other closed months, a year at a time, each with what was left of it. */
export function OtherMonths({ months, shown, reviewFor, onChoose }) {
  const money = useMoney();
  const others = months.filter((month) => month !== shown);
  const years = [...new Set(others.map(yearOf))];
  const [year, setYear] = useState(years.includes(yearOf(shown)) ? yearOf(shown) : years[0]);
  if (others.length === 0) return null;
  const reviews = others.filter((month) => yearOf(month) === year).map(reviewFor);
  return (
    <Section title="Other months" subtitle="What was left of each">
      {years.length > 1 && (
        <Inline wrap>
          {years.map((each) => (
            <Chip key={each} title={each} selected={each === year} onPress={() => setYear(each)} />
          ))}
        </Inline>
      )}
      <RowGroup>
        {reviews.map((review) => (
          <Row
            key={review.month}
            title={monthName(review.month)}
            subtitle={review.isEmpty ? "No transactions" : monthVerdict(review, money).text}
            value={review.isEmpty ? undefined : money(review.leftOver)}
            valueTone="text"
            onPress={() => onChoose(review.month)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
