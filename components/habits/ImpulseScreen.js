import { useImpulse } from "../../hooks/habits";
import { useMoney } from "../../hooks/store";
import {
  AmountField,
  Button,
  ChoiceField,
  Column,
  Inline,
  Notice,
  roomNow,
  Screen,
  TextField,
} from "../ui";
import { shownName } from "./labels";
import { MoodField } from "./MoodField";

export function ImpulseScreen() {
  const { form, goals, goal, finish } = useImpulse();
  const money = useMoney();
  const isStacked = roomNow().hasLargeText;
  const Pair = isStacked ? Column : Inline;
  return (
    <Screen
      modal
      back="/"
      title="Feeling the pull?"
      subtitle="Put it toward something you want more."
      footer={
        <>
          <Button haptic title="Move to goal" onPress={() => finish("redirected")} />
          <Pair gap="sm" align="stretch">
            <Button
              grow={!isStacked}
              variant="secondary"
              title="Bought it anyway"
              onPress={() => finish("purchased")}
            />
            <Button
              grow={!isStacked}
              variant="secondary"
              title="It passed"
              onPress={() => finish("dismissed")}
            />
          </Pair>
        </>
      }
    >
      <AmountField large label="Amount (optional)" {...form.field("amount")} />
      <TextField label="Note (optional)" placeholder="What is calling?" {...form.field("note")} />
      <MoodField {...form.field("mood")} />
      {goal ? (
        <ChoiceField
          label="Goal"
          hint={`${money(goal.saved)} of ${money(goal.target)} so far`}
          options={goals.map((each) => ({ value: each.id, label: shownName(each) }))}
          {...form.field("goalId")}
          value={goal.id}
        />
      ) : (
        <Inline yields gap="md" align="flex-start">
          <TextField grow label="Name a goal" placeholder="A new bike" {...form.field("name")} />
          <AmountField grow label="Target" {...form.field("target")} />
        </Inline>
      )}
      <Notice tone="bad" message={form.error} />
    </Screen>
  );
}
