import { useMemo, useState } from "react";
import { CATEGORY } from "../../constants/categories.js";
import { openInsight, useInsights, useMerchantRule } from "../../hooks/insights";
import { monthOf } from "../../utils/calendar.js";
import { sumOf } from "../../utils/collections.js";
import { shortDate } from "../../utils/dateLabels.js";
import { categoryLabel, merchantsToReview } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import {
  Button,
  CategoryPicker,
  EmptyView,
  Row,
  RowGroup,
  Screen,
  useFirstOf,
  useToast,
} from "../ui";

const SHORT_LIST = 10;

export function ReviewScreen() {
  const { book, today, money } = useInsights();
  const merchants = useMemo(() => merchantsToReview(book), [book]);
  const [shown, more] = useFirstOf(merchants, SHORT_LIST);
  const [chosen, setChosen] = useState(null);
  const saveRule = useMerchantRule();
  const toast = useToast();

  function place(categoryId) {
    saveRule(chosen.name, { categoryId });
    const verb = categoryId === CATEGORY.Other ? "stays in" : "moved to";
    toast(`${chosen.name} ${verb} ${categoryLabel(book, categoryId)}`);
  }

  function showChosen() {
    setChosen(null);
    openInsight("merchant", { name: chosen.name, month: monthOf(chosen.rows[0].date) });
  }

  const total = money(sumOf(merchants, ({ spent }) => spent));
  return (
    <Screen
      back="/insights"
      title="Sort out Other"
      subtitle={
        merchants.length > 0 &&
        `${total} at ${countOf(merchants.length, "merchant")} has no category yet.`
      }
    >
      {merchants.length === 0 ? (
        <EmptyView
          icon="done"
          title="Everything has a category"
          message="Merchants that a later import cannot place will show here."
        />
      ) : (
        <RowGroup footnote="One choice places a merchant’s past transactions and its later ones.">
          {shown.map((merchant) => (
            <Row
              key={merchant.key}
              testID="review-line"
              title={merchant.name}
              subtitle={`${countOf(merchant.rows.length, "transaction")} · ${shortDate(merchant.rows[0].date, today)}`}
              value={money(merchant.spent)}
              valueTone="text"
              onPress={() => setChosen(merchant)}
            />
          ))}
        </RowGroup>
      )}
      {more}
      {chosen && (
        <CategoryPicker
          visible
          title={chosen.name}
          subtitle={chosen.rows[0].descriptor}
          kinds={["expense", "saving"]}
          footer={
            <Button variant="quiet" title="Not sure? See this merchant" onPress={showChosen} />
          }
          onChange={place}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
