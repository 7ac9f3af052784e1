import { router } from "expo-router";
import { useSyncStatus } from "../../hooks/store";
import { countOf } from "../../utils/wording.js";
import { Card, Icon, Inline, Notice, ProgressBar, Text } from "../ui";

const SHRINK = { flex: 1 };

function openDetails() {
  router.push("/profile/sync");
}

function Strip({ icon, tone = "muted", message, detail }) {
  return (
    <Card onPress={openDetails}>
      <Inline gap="md" role="status">
        <Icon name={icon} tone={tone} />
        <Text style={SHRINK}>{message}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Inline>
    </Card>
  );
}

/** Says when what is shown may not be current, or a change was not kept. Otherwise draws nothing. */
export function SyncBanner() {
  const { offline, waiting, refusals, progress, cacheUnsaved, queueUnsaved } = useSyncStatus();
  if (queueUnsaved || cacheUnsaved) {
    const risk =
      waiting > 0
        ? `Keep the app open until ${countOf(waiting, "change")} can be sent.`
        : "Your data is safe on the server.";
    return (
      <Notice
        tone="warn"
        title="This device's storage is full"
        message={`${risk} Free some space to keep working offline.`}
      />
    );
  }
  if (offline) {
    return (
      <Strip
        icon="offline"
        message="Showing saved data."
        detail={waiting > 0 && `${waiting} waiting`}
      />
    );
  }
  if (refusals.length > 0) {
    return (
      <Strip
        icon="warning"
        tone="warn"
        message={`${countOf(refusals.length, "change")} could not be kept`}
        detail="See why"
      />
    );
  }
  if (progress === null) return null;
  return (
    <Notice icon="download" message="Fetching your history, newest first.">
      <ProgressBar label="History fetched" value={progress} />
    </Notice>
  );
}
