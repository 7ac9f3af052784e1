import { router } from "expo-router";
import { useState } from "react";
import { useNudgeAccess, useTonight } from "../../hooks/habits";
import { Button, Notice } from "../ui";

/** Today places it twice: the `leading` one shows inside the notification window, the other outside. */
export function PullButton({ leading = false }) {
  const { night, needsBanner } = useTonight();
  const { allow } = useNudgeAccess();
  const [dismissedNight, setDismissedNight] = useState(null);
  if (leading !== Boolean(night)) return null;
  return (
    <>
      <Button
        icon="bolt"
        title="Feeling the pull?"
        variant={leading ? "primary" : "secondary"}
        onPress={() => router.push("/impulse?from=today")}
      />
      {needsBanner && dismissedNight !== night && (
        <Notice
          icon="moon"
          title="This is when you tend to spend"
          message="You bought something at this hour on at least 2 of the last 7 nights."
          actions={
            allow ? [{ title: "Allow notifications", variant: "secondary", onPress: allow }] : []
          }
          onDismiss={() => setDismissedNight(night)}
        />
      )}
    </>
  );
}
