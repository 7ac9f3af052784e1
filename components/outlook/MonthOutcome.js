import { openTransactions } from "../../hooks/links";
import { useMoney } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { WHOLE } from "../../utils/money.js";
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
  return `${known}, so some spending is not in these figures. Import the month’s statement to complete it.`;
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
          <Text variant="metric">{money(leftOver, WHOLE)}</Text>
        </Column>
        <Badge title={text} tone={tone} />
      </Inline>
      {budget && isWhole && <ProgressBar value={leftOver / budget.savingsTarget} tone={tone} />}
      {budget && (
        <Text variant="small" tone="muted">
          Your target was {money(budget.savingsTarget, WHOLE)}: {budget.savingsPercent}% of{" "}
          {money(budget.incomeBasis, WHOLE)}.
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
      <Notice message={!isWhole && partialText(review)} />
      <Tiles>
        <Tile
          label="Income"
          value={money(income, WHOLE)}
          detail={usesBasis && "Assumed, as none was recorded"}
          onPress={() => openTransactions({ month, type: "income" })}
        />
        <Tile
          label="Spent"
          value={money(spent, WHOLE)}
          detail={budget && `of ${money(budget.spendable, WHOLE)} spendable`}
          onPress={() => openTransactions({ month, type: "expense" })}
        />
        <Tile
          label="Moved to savings"
          value={money(moved, WHOLE)}
          detail={unmoved >= 100 && `${money(unmoved, WHOLE)} more could have been moved`}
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
            subtitle={`${money(spent, WHOLE)} of ${money(allocated, WHOLE)}`}
            value={`${money(Math.abs(over), WHOLE)} ${over > 0 ? "over" : "under"}`}
            valueTone={over > 0 ? "bad" : "good"}
            onPress={() => openTransactions({ month, categoryId })}
          />
        );
      })}
    </RowGroup>
  );
}
