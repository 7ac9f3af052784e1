import { router } from "expo-router";
import { openInsight } from "../../../hooks/insights";
import { openTransactions } from "../../../hooks/links";
import { useBook } from "../../../hooks/store";
import { useCorrection } from "../../../hooks/transactions";
import { monthOf } from "../../../utils/calendar.js";
import { findCategory } from "../../../utils/ledger/categories.js";
import { countsAs } from "../../../utils/ledger/counting.js";
import { canBecomeRule, choiceOf } from "../../../utils/ledger/corrections.js";
import { ruleFor } from "../../../utils/ledger/merchantRules.js";
import { Row, RowGroup } from "../../ui";

export function MerchantRows({ row }) {
  const book = useBook();
  const { applyToMerchant } = useCorrection();
  const { merchant, categoryId } = row;
  const ruled = findCategory(book, ruleFor(book, merchant)?.categoryId);
  return (
    <RowGroup title="This merchant">
      <Row icon="list" title="All transactions" onPress={() => openTransactions({ merchant })} />
      {countsAs(row) === "expense" && (
        <Row
          icon="chart"
          title="Spending here over time"
          onPress={() => openInsight("merchant", { name: merchant, month: monthOf(row.date) })}
        />
      )}
      {canBecomeRule(book, row, choiceOf(row)) && (
        <Row
          icon="check"
          title={`Always use ${findCategory(book, categoryId)?.name}`}
          subtitle="For future ones, and past ones you have not set"
          chevron={false}
          onPress={() => applyToMerchant(row, categoryId)}
        />
      )}
      {ruled && (
        <Row icon="tag" title="Rule" value={ruled.name} onPress={() => router.push("/rules")} />
      )}
    </RowGroup>
  );
}
