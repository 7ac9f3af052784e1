import { useState } from "react";
import { useInsights } from "../../hooks/insights";
import { useWholeHistory } from "../../hooks/store";
import { monthTitle } from "../../utils/dateLabels.js";
import { categoryLabel } from "../../utils/insights/index.js";
import { recordsOf } from "../../utils/records/book.js";
import {
  CategoryPicker,
  Chip,
  Column,
  Inline,
  Notice,
  PickerSheet,
  Screen,
  Segmented,
} from "../ui";
import { SavingsRateCard } from "./SavingsRateCard";
import { TrendCard } from "./TrendCard";

const PERIODS = [
  ...[3, 6, 12].map((count) => ({ value: count, label: `${count} months` })),
  { value: "all", label: "All" },
];
const ANY_CATEGORY = { value: null, label: "All categories", icon: "list" };
const ANY_ACCOUNT = { value: null, label: "All accounts" };

export function TrendsScreen() {
  const insights = useInsights();
  const { book } = insights;
  const firstHeld = useWholeHistory();
  const [count, setCount] = useState(6);
  const [categoryId, setCategoryId] = useState(null);
  const [accountId, setAccountId] = useState(null);
  const [picking, setPicking] = useState(null);
  const accounts = recordsOf(book, "linked-accounts").map(({ id, name, status }) => ({
    value: id,
    label: name,
    detail: status === "removed" ? "Removed account" : undefined,
  }));
  const chip = (filter, chosen, { label }) => (
    <Chip
      title={chosen || label}
      selected={Boolean(chosen)}
      endIcon="down"
      onPress={() => setPicking(filter)}
    />
  );
  const picker = (filter) => ({ visible: picking === filter, onClose: () => setPicking(null) });
  return (
    <Screen back="/insights" title="Trends">
      <Column gap="sm">
        <Segmented label="Period" options={PERIODS} value={count} onChange={setCount} />
        <Inline wrap>
          {chip("category", categoryId && categoryLabel(book, categoryId), ANY_CATEGORY)}
          {accounts.length > 0 && chip("account", insights.accountName(accountId), ANY_ACCOUNT)}
        </Inline>
      </Column>
      {count === "all" && firstHeld && (
        <Notice
          message={`Months before ${monthTitle(firstHeld)} will show once they are fetched.`}
        />
      )}
      <TrendCard {...insights} {...{ count, categoryId, accountId }} />
      {!categoryId && !accountId && <SavingsRateCard {...insights} count={count} />}
      <CategoryPicker
        {...picker("category")}
        kinds={["expense"]}
        extra={[ANY_CATEGORY]}
        value={categoryId}
        onChange={setCategoryId}
      />
      <PickerSheet
        {...picker("account")}
        title="Account"
        options={[ANY_ACCOUNT, ...accounts]}
        value={accountId}
        onChange={setAccountId}
      />
    </Screen>
  );
}
