import { router } from "expo-router";
import { openTransactions } from "../../hooks/links";
import { useMoney } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { monthVerdict } from "../../utils/outlook/index.js";
import {
  Badge,
  Card,
  CategoryIcon,
  Column,
  Inline,
  Notice,
  ProgressBar,
  Row,
  RowGroup,
  Text,
  Tile,
  Tiles,
} from "../ui";

function partialText({ covered, month }) {
  const span =
    covered.from && `${shortDate(covered.from, month)} to ${shortDate(covered.through, month)}`;
  const known =
    covered.extent === "part"
      ? `Your history covers only ${span}`
      : "Days are missing from your history";
  return `${known}, so some spending is not in these figures.`;
}

function MissingDays({ review }) {
  const { month, isWhole, behind } = review;
  if (isWhole && !behind) return null;
  const message = isWhole
    ? `${behind.account.name} has data only through ${shortDate(behind.through, month)}. Anything spent on it after that will change these figures.`
    : partialText(review);
  const openAccount = () => router.push(behind ? `/accounts/${behind.account.id}` : "/accounts");
  return (
    <Notice
      tone="warn"
      icon="clock"
      message={message}
      actions={[{ title: "Import a statement", variant: "secondary", onPress: openAccount }]}
    />
  );
}

function LeftOver({ review }) {
  const money = useMoney();
  const { budget, leftOver, isWhole } = review;
  const { text, tone } = monthVerdict(review, money);
  return (
    <Card>
      <Inline spread wrap align="flex-end">
        <Column gap="xxs">
          <Text variant="label" tone="muted">
            Left after spending
          </Text>
          <Text variant="metric">{money(leftOver)}</Text>
        </Column>
        <Badge title={text} tone={tone} />
      </Inline>
      {budget && isWhole && <ProgressBar value={leftOver / budget.savingsTarget} tone={tone} />}
      {budget && (
        <Text variant="small" tone="muted">
          Your target was {money(budget.savingsTarget)}: {budget.savingsPercent}% of{" "}
          {money(budget.incomeBasis)}.
        </Text>
      )}
    </Card>
  );
}

export function MonthOutcome({ review }) {
  const money = useMoney();
  const { month, budget, income, usesBasis, spent, shifted, moved, leftOver, isWhole } = review;
  const unmoved = isWhole ? leftOver - moved : 0;
  return (
    <>
      <LeftOver review={review} />
      <MissingDays review={review} />
      <Tiles>
        <Tile
          label="Income"
          value={money(income)}
          detail={usesBasis && "Assumed, as none was recorded"}
          onPress={() => openTransactions({ month, type: "income" })}
        />
        <Tile
          label="Spent"
          value={money(spent)}
          detail={budget && `of ${money(budget.spendable)} spendable`}
          onPress={() => openTransactions({ month, type: "expense" })}
        />
        <Tile
          label="Moved to savings"
          value={money(moved)}
          detail={unmoved >= 100 && `${money(unmoved)} more could have been moved`}
          onPress={() => openTransactions({ month, type: "saving" })}
        />
      </Tiles>
      {shifted !== 0 && (
        <Text variant="small" tone="muted">
          Spent {shifted > 0 ? "includes" : "leaves out"} {money(Math.abs(shifted))} of bills that
          were paid in another month than they were due in.
        </Text>
      )}
    </>
  );
}

export function BiggestDifferences({ review: { month, differences }, book }) {
  const money = useMoney();
  if (differences.length === 0) return null;
  return (
    <RowGroup title="Biggest differences">
      {differences.map(({ categoryId, allocated, spent, over }) => {
        const category = findCategory(book, categoryId);
        return (
          <Row
            key={categoryId}
            start={<CategoryIcon category={category} />}
            title={category.name}
            subtitle={`${money(spent)} of ${money(allocated)}`}
            value={`${money(Math.abs(over))} ${over > 0 ? "over" : "under"}`}
            valueTone={over > 0 ? "bad" : "good"}
            onPress={() => openTransactions({ month, categoryId })}
          />
        );
      })}
    </RowGroup>
  );
}
