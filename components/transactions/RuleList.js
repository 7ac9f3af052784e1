import { useBook, useRecordActions } from "../../hooks/store";
import { findCategory } from "../../utils/ledger/categories.js";
import { recordsOf } from "../../utils/records/book.js";
import { EmptyView, IconDisc, iconOfCategory, RoundButton, Row, RowGroup, useConfirm } from "../ui";

export function RuleList() {
  const book = useBook();
  const { remove } = useRecordActions();
  const confirm = useConfirm();
  const rules = [...recordsOf(book, "merchant-rules")].sort((a, b) =>
    a.merchant.localeCompare(b.merchant),
  );

  async function askToDelete({ id, merchant }) {
    const isSure = await confirm({
      title: `Delete the rule for ${merchant}?`,
      message: "Past transactions stay as they are. New ones will no longer follow it.",
      confirmTitle: "Delete",
      destructive: true,
    });
    if (isSure) remove("merchant-rules", id);
  }

  if (rules.length === 0) {
    return (
      <EmptyView
        icon="tag"
        title="No rules yet"
        message="Change a transaction’s category, then apply it to all from that merchant."
      />
    );
  }
  return (
    <RowGroup footnote="A rule never changes a category that you set yourself.">
      {rules.map((rule) => {
        const category = findCategory(book, rule.categoryId);
        const effects = [
          rule.renameTo && `Shown as ${rule.renameTo}`,
          category && `Goes to ${category.name}`,
        ];
        return (
          <Row
            key={rule.id}
            start={<IconDisc name={category ? iconOfCategory(category) : "edit"} />}
            title={rule.merchant}
            subtitle={effects.filter(Boolean).join(" · ")}
            end={
              <RoundButton
                icon="trash"
                label={`Delete the rule for ${rule.merchant}`}
                onPress={() => askToDelete(rule)}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
