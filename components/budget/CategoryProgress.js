import { router } from "expo-router";
import { memo } from "react";
import { openTransactions } from "../../hooks/links";
import { useMoney } from "../../hooks/store";
import { categoryProgress } from "../../utils/budget/index.js";
import { monthOf } from "../../utils/calendar.js";
import { Button, Card, CategoryIcon, Section, ShareRow, Text } from "../ui";

function standingOf({ allocated, spent, due, proRata, over }, money) {
  if (over) return { tone: "bad", endDetail: `${money(over)} over` };
  return {
    tone: spent > proRata ? "warn" : "accent",
    endDetail: due ? `${money(due)} due` : `${money(allocated - spent)} left`,
  };
}

export const CategoryProgress = memo(function CategoryProgress({ book, today, budget }) {
  const money = useMoney();
  const lines = categoryProgress(book, today, budget.allocations);
  return (
    <Section
      title="Categories"
      subtitle="Allocations, with a mark at today's pace"
      action={
        <Button
          small
          variant="quiet"
          title="Edit"
          label="Edit categories"
          onPress={() => router.push("/budget/categories")}
        />
      }
    >
      <Card gap="lg">
        {lines.length === 0 && (
          <Text tone="muted">With no income there is nothing to allocate yet.</Text>
        )}
        {lines.map(({ category, ...line }) => (
          <ShareRow
            key={category.id}
            start={<CategoryIcon category={category} size={36} />}
            title={category.name}
            value={money(line.allocated)}
            share={line.spent / line.allocated}
            mark={line.allocated ? line.proRata / line.allocated : null}
            detail={`${money(line.spent)} spent`}
            {...standingOf(line, money)}
            onPress={() => openTransactions({ month: monthOf(today), categoryId: category.id })}
          />
        ))}
      </Card>
    </Section>
  );
});
