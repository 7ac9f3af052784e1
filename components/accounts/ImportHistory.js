import { router } from "expo-router";
import { useState } from "react";
import { useBankRequest } from "../../hooks/accounts";
import { useMomentLabel, useToday } from "../../hooks/store";
import { spanLabel } from "../../utils/ledger/accountStanding.js";
import { countOf } from "../../utils/wording.js";
import { BusyOverlay, Button, Notice, Row, RowGroup, useConfirm, useToast } from "../ui";
import { outcomeLabel } from "./importing";

const FIRST_SHOWN = 5;

export function ImportHistory({ account, imports }) {
  const today = useToday();
  const momentLabel = useMomentLabel();
  const { send, busy, error } = useBankRequest();
  const confirm = useConfirm();
  const toast = useToast();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const isRemoved = account.status === "removed";
  if (isRemoved && imports.length === 0) return null;

  async function undo(record) {
    const isSure = await confirm({
      title: "Undo this import?",
      message:
        "The transactions that only this file brought are removed, with any changes you made to them.",
      confirmTitle: "Undo import",
      destructive: true,
    });
    const counts = isSure && (await send("post", `/imports/${record.id}/undo`));
    if (counts) toast(`${countOf(counts.removed, "transaction")} removed`);
  }

  return (
    <>
      <Notice tone="bad" message={error} />
      <RowGroup title="Imports">
        {imports.slice(0, shown).map((record) => (
          <Row
            key={record.id}
            icon="file"
            title={spanLabel(record, today)}
            subtitle={`${outcomeLabel(record)}\n${record.format.toUpperCase()} · ${momentLabel(record.at)}`}
            end={
              <Button
                small
                variant="secondary"
                title="Undo"
                label={`Undo the import of ${spanLabel(record, today)}`}
                style={{ alignSelf: "center" }}
                onPress={() => undo(record)}
              />
            }
          />
        ))}
        {imports.length > shown && (
          <Row
            icon="down"
            title="Show earlier imports"
            chevron={false}
            onPress={() => setShown(shown * 4)}
          />
        )}
        {!isRemoved && (
          <Row
            icon="info"
            title="How to get a statement"
            onPress={() => router.push(`/accounts/${account.id}/import`)}
          />
        )}
      </RowGroup>
      <BusyOverlay visible={busy} message="Undoing the import…" />
    </>
  );
}
