import { router } from "expo-router";
import { useState } from "react";
import { useBook, useMoney } from "../../hooks/store";
import { goalsOf, reserveBalance } from "../../utils/habits/index.js";
import { Button, Card, EmptyView, Panes, Row, RowGroup, Screen, Section } from "../ui";
import { GoalBadges, GoalProgress } from "./GoalProgress";
import { GoalSheet } from "./GoalSheet";

function openGoal({ id }) {
  router.push(`/goal/${id}`);
}

export function GoalsScreen() {
  const book = useBook();
  const money = useMoney();
  const [isAdding, setAdding] = useState(false);
  const goals = goalsOf(book);
  const open = goals.filter(({ status }) => status !== "archived");
  const archived = goals.filter(({ status }) => status === "archived");
  const newGoal = { title: "New goal", onPress: () => setAdding(true) };
  const side = (
    <>
      <RowGroup>
        <Row
          icon="gift"
          title="Habits & Rewards"
          subtitle={`${money(reserveBalance(book))} in the Reward Reserve`}
          onPress={() => router.push("/habits")}
        />
      </RowGroup>
      {archived.length > 0 && (
        <RowGroup title="Archived">
          {archived.map((goal) => (
            <Row
              key={goal.id}
              title={goal.name}
              value={money(goal.saved)}
              onPress={() => openGoal(goal)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
  return (
    <Screen
      title="Goals"
      subtitle="What the saving is for."
      action={open.length > 0 && <Button small variant="secondary" icon="plus" {...newGoal} />}
    >
      <Panes side={side}>
        {open.map((goal) => (
          <Card key={goal.id} onPress={() => openGoal(goal)}>
            <Section title={goal.name} action={<GoalBadges goal={goal} />}>
              <GoalProgress goal={goal} />
            </Section>
          </Card>
        ))}
        {open.length === 0 && (
          <EmptyView
            icon="target"
            title="Name the thing you actually want."
            message="When an urge to buy comes, you can send that money here instead."
            actions={[newGoal]}
          />
        )}
      </Panes>
      {isAdding && <GoalSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
