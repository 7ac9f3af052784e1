import { useState } from "react";
import { CategoryLists, CategorySheet } from "../../components/categories";
import { Button, Screen } from "../../components/ui";

const NEW_CATEGORY = { name: "", kind: "expense" };

export default function CategoriesRoute() {
  const [opened, setOpened] = useState(null);
  return (
    <Screen
      title="Categories"
      subtitle="Allocations follow your last three months"
      back="/budget"
      footer={<Button title="New category" icon="plus" onPress={() => setOpened(NEW_CATEGORY)} />}
    >
      <CategoryLists onOpen={setOpened} />
      {opened && <CategorySheet category={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
