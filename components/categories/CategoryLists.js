import { BUILT_IN_CATEGORIES, KIND_LABELS } from "../../constants/categories.js";
import { useBook } from "../../hooks/store";
import { categoriesOf } from "../../utils/ledger/categories.js";
import { Card, EmptyView, iconOfCategory, Row, RowGroup } from "../ui";

function CategoryRow({ category, onPress }) {
  return (
    <Row
      icon={iconOfCategory(category)}
      title={category.name}
      value={KIND_LABELS[category.kind]}
      onPress={onPress}
    />
  );
}

export function CategoryLists({ onOpen }) {
  const own = categoriesOf(useBook()).filter((category) => !BUILT_IN_CATEGORIES.includes(category));
  return (
    <>
      {own.length === 0 ? (
        <Card>
          <EmptyView
            icon="tag"
            title="None of your own yet"
            message="Add one for anything you want to watch by itself, such as pets or coffee."
          />
        </Card>
      ) : (
        <RowGroup title="Your own">
          {own.map((category) => (
            <CategoryRow key={category.id} category={category} onPress={() => onOpen(category)} />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Built in" footnote="Built-in categories cannot be renamed or removed.">
        {BUILT_IN_CATEGORIES.map((category) => (
          <CategoryRow key={category.id} category={category} />
        ))}
      </RowGroup>
    </>
  );
}
