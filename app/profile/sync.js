import { ChangeRow } from "../../components/sync";
import { Button, EmptyView, Notice, RowGroup, Screen } from "../../components/ui";
import { useDismissRefusals, useMomentLabel, useServer, useSyncStatus } from "../../hooks/store";
import { countOf } from "../../utils/wording.js";

const MOST_LISTED = 50;

export default function SyncRoute() {
  const { sync } = useServer();
  const { changes, refusals, offline, storageFull, syncing, lastSyncedAt } = useSyncStatus();
  const dismissRefusals = useDismissRefusals();
  const momentLabel = useMomentLabel();
  const unlisted = changes.length - MOST_LISTED;
  return (
    <Screen
      title="Sync"
      subtitle={
        lastSyncedAt
          ? `Last synced: ${momentLabel(lastSyncedAt)}`
          : "Not synced since the app opened"
      }
      back="/profile"
      footer={<Button title="Sync now" icon="refresh" busy={syncing} onPress={sync} />}
    >
      {storageFull && (
        <Notice
          tone="warn"
          title="This device's storage is full"
          message="What has been sent is safe on the server. Keep the app open until nothing is waiting, and free some space."
        />
      )}
      {offline && !storageFull && (
        <Notice
          icon="offline"
          title="The server can't be reached"
          message="Keep going. Your changes are saved on this device, and sent when it can be."
        />
      )}
      {refusals.length > 0 && (
        <>
          <RowGroup
            title="Undone"
            footnote="The server could not accept these, so they were rolled back."
          >
            {refusals.map(({ change, message }) => (
              <ChangeRow key={change.number} change={change} reason={message} />
            ))}
          </RowGroup>
          <Button variant="secondary" title="Clear this list" onPress={dismissRefusals} />
        </>
      )}
      {changes.length > 0 ? (
        <RowGroup
          title="Waiting to be sent"
          footnote={unlisted > 0 && `And ${countOf(unlisted, "more change")}.`}
        >
          {changes.slice(0, MOST_LISTED).map((change) => (
            <ChangeRow key={change.number} change={change} />
          ))}
        </RowGroup>
      ) : (
        <EmptyView
          icon="done"
          title="Nothing is waiting"
          message="Changes made without a signal are listed here until they are sent."
        />
      )}
    </Screen>
  );
}
