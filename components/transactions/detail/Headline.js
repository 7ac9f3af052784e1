import { useBook, useMoney } from "../../../hooks/store";
import { findCategory } from "../../../utils/ledger/categories.js";
import { Badge, Column, IconDisc, Text } from "../../ui";
import { statusOf } from "../labels";
import { amountTone, lookOf } from "../TransactionRow";

export function Headline({ row }) {
  const money = useMoney();
  const { icon } = lookOf(row, findCategory(useBook(), row.categoryId));
  const status = statusOf(row);
  return (
    <Column gap="sm" align="center">
      <IconDisc name={icon} size={56} />
      <Column gap="none">
        <Text variant="heading" aria-level={1} align="center">
          {row.merchant}
        </Text>
        <Text variant="metric" tone={amountTone(row)} align="center">
          {money(row.amount, { signed: true })}
        </Text>
      </Column>
      {status && <Badge title={status} tone={status === "Refund" ? "good" : "warn"} />}
    </Column>
  );
}
