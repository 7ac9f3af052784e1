import { useMomentLabel, useMoney, useRecordActions } from "../../hooks/store";
import { Row, RowGroup, useConfirm, useFirstOf, useToast } from "../ui";

/** `{ id, amount, at }` rows. Tapping money that was put in offers to remove that record of `type`. */
export function LedgerRows({ title, type, rows, titleOf }) {
  const money = useMoney();
  const when = useMomentLabel();
  const confirm = useConfirm();
  const toast = useToast();
  const { remove } = useRecordActions();
  const [shown, more] = useFirstOf(rows);
  if (rows.length === 0) return null;

  async function askToRemove({ id, amount, at }) {
    const question = {
      title: `Remove ${money(amount)}?`,
      message: when(at),
      confirmTitle: "Remove",
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      remove(type, id);
    } catch ({ message }) {
      toast(message);
    }
  }

  return (
    <>
      <RowGroup title={title} footnote="Tap money that you added to remove it.">
        {shown.map((row) => (
          <Row
            key={row.id}
            title={titleOf(row)}
            subtitle={when(row.at)}
            value={money(row.amount, { signed: true })}
            valueTone={row.amount > 0 ? "good" : "text"}
            chevron={false}
            onPress={row.amount > 0 ? () => askToRemove(row) : undefined}
          />
        ))}
      </RowGroup>
      {more}
    </>
  );
}
