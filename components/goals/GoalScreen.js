import { useState } from "react";
import { useBook, useRecordActions } from "../../hooks/store";
import { contributionsTo, withProgress } from "../../utils/habits/index.js";
import { findRecord } from "../../utils/records/book.js";
import { countOf } from "../../utils/wording.js";
import {
  Button,
  Card,
  EmptyView,
  leaveScreen,
  Row,
  RowGroup,
  Screen,
  useConfirm,
  useToast,
} from "../ui";
import { AmountSheet } from "./AmountSheet";
import { GoalBadges, GoalProgress } from "./GoalProgress";
import { GoalSheet } from "./GoalSheet";
import { LedgerRows } from "./LedgerRows";

export function GoalScreen({ id }) {
  const book = useBook();
  const stored = findRecord(book, "goals", id);
  if (stored) return <GoalDetail book={book} goal={withProgress(stored, book)} />;
  return (
    <Screen back="/goals">
      <EmptyView icon="search" title="This goal is not here" message="It may have been deleted." />
    </Screen>
  );
}

function GoalDetail({ book, goal }) {
  const { create, edit, remove } = useRecordActions();
  const confirm = useConfirm();
  const toast = useToast();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const contributions = contributionsTo(book, goal.id);
  const isArchived = goal.status === "archived";

  function originOf({ impulseEventId }) {
    if (!impulseEventId) return "Contribution";
    const note = findRecord(book, "impulse-events", impulseEventId)?.note;
    return note ? `Instead of: ${note}` : "Redirected urge";
  }

  async function askToDelete() {
    const isSure = await confirm({
      title: `Delete ${goal.name}?`,
      message:
        contributions.length > 0 &&
        `Its ${countOf(contributions.length, "contribution")} will be deleted too.`,
      confirmTitle: "Delete",
      destructive: true,
    });
    if (!isSure) return;
    leaveScreen("/goals");
    remove("goals", goal.id);
    toast("Goal deleted.");
  }

  return (
    <Screen
      back="/goals"
      title={goal.name}
      action={<Button small variant="quiet" title="Edit" onPress={() => setSheet("edit")} />}
    >
      <Card>
        {(goal.sample || goal.status !== "active") && <GoalBadges goal={goal} />}
        <GoalProgress large goal={goal} />
      </Card>
      {!isArchived && (
        <Button icon="plus" title="Add a contribution" onPress={() => setSheet("add")} />
      )}
      <LedgerRows
        title="Contributions"
        type="goal-contributions"
        rows={contributions}
        titleOf={originOf}
      />
      <RowGroup>
        <Row
          icon="archive"
          chevron={false}
          title={isArchived ? "Restore goal" : "Archive goal"}
          onPress={() => edit("goals", goal.id, { status: isArchived ? "active" : "archived" })}
        />
        <Row destructive icon="trash" title="Delete goal" onPress={askToDelete} />
      </RowGroup>
      {sheet === "edit" && <GoalSheet goal={goal} onClose={close} />}
      {sheet === "add" && (
        <AmountSheet
          title={`Add to ${goal.name}`}
          action="Add to goal"
          onSave={(fields) => create("goal-contributions", { goalId: goal.id, ...fields })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
