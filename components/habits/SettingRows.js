import { useState } from "react";
import { useNudgeAccess, useSleepConnection } from "../../hooks/habits";
import { useProfile, useRecordActions } from "../../hooks/store";
import { clockTime } from "../../utils/dateLabels.js";
import { Button, Notice, Row, RowGroup, Sheet, TimeField, ToggleRow, useRecordForm } from "../ui";

export function SleepRows() {
  const { isConnected, isDenied, problem, connect, disconnect } = useSleepConnection();
  return (
    <>
      {/* Above, because the row is often the last thing in view. */}
      <Notice tone="warn" message={problem} />
      <RowGroup title="Health">
        <ToggleRow
          icon="moon"
          title="Connect sleep"
          subtitle="Reads only how long you slept"
          value={isConnected}
          onChange={isConnected ? disconnect : connect}
        />
        {isConnected && isDenied && (
          <Row icon="lock" title="Allow access on this phone" onPress={connect} />
        )}
      </RowGroup>
    </>
  );
}

function WindowSheet({ onClose }) {
  const { nudgeFrom, nudgeUntil } = useProfile();
  const { create } = useRecordActions();
  const form = useRecordForm({ nudgeFrom, nudgeUntil }, (fields) => {
    create("profiles", fields);
    onClose();
  });
  return (
    <Sheet
      title="Notification window"
      subtitle="The hours when you are most easily tempted."
      onClose={() => form.leave(onClose)}
      footer={<Button title="Save window" onPress={form.submit} />}
    >
      <TimeField label="From" {...form.field("nudgeFrom")} />
      <TimeField
        label="Until"
        hint="The same time in both turns nudges off."
        {...form.field("nudgeUntil")}
      />
    </Sheet>
  );
}

export function NudgeRows() {
  const { nudgeFrom, nudgeUntil } = useProfile();
  const { access, allow } = useNudgeAccess();
  const [isEditing, setEditing] = useState(false);
  const where = access === "granted" ? "" : " Without notifications, it shows on Today.";
  return (
    <>
      <RowGroup
        title="Nudges"
        footnote={`At most one a night, and only after spending in the window on 2 of the last 7 nights.${where}`}
      >
        <Row
          icon="clock"
          title="Notification window"
          subtitle={
            nudgeFrom === nudgeUntil ? "Off" : `${clockTime(nudgeFrom)}–${clockTime(nudgeUntil)}`
          }
          onPress={() => setEditing(true)}
        />
        {allow && <Row icon="bell" title="Allow notifications" onPress={allow} />}
      </RowGroup>
      {isEditing && <WindowSheet onClose={() => setEditing(false)} />}
    </>
  );
}
