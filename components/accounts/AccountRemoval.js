import { useRecordActions } from "../../hooks/store";
import { leaveScreen, Row, RowGroup, useConfirm, useToast } from "../ui";

/** Removing keeps the history. Only a removed account offers to delete that too. */
export function AccountRemoval({ account: { id, name, status } }) {
  const { edit, remove } = useRecordActions();
  const confirm = useConfirm();
  const toast = useToast();

  async function removeAccount() {
    const isSure = await confirm({
      title: `Remove ${name}?`,
      message:
        "Nothing new will arrive. Its transactions stay in your history, labelled as from a removed account.",
      confirmTitle: "Remove",
      destructive: true,
    });
    if (!isSure) return;
    edit("linked-accounts", id, { status: "removed" });
    toast(`${name} removed`);
  }

  async function deleteHistory() {
    const isSure = await confirm({
      title: `Delete the history of ${name}?`,
      message:
        "Every transaction from it is deleted, with your notes and categories, and your budget is worked out without them. This cannot be undone.",
      confirmTitle: "Delete history",
      destructive: true,
    });
    if (!isSure) return;
    leaveScreen("/accounts");
    remove("linked-accounts", id);
    toast(`${name} and its history deleted`);
  }

  if (status !== "removed") {
    return (
      <RowGroup>
        <Row destructive icon="archive" title="Remove account" onPress={removeAccount} />
      </RowGroup>
    );
  }
  return (
    <RowGroup footnote="Its transactions still count in your budget and insights.">
      <Row
        icon="undo"
        title="Link it again"
        chevron={false}
        onPress={() => edit("linked-accounts", id, { status: "active" })}
      />
      <Row destructive icon="trash" title="Delete its history too" onPress={deleteHistory} />
    </RowGroup>
  );
}
