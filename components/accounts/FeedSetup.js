import { useState } from "react";
import { Platform } from "react-native";
import { useFeedKey } from "../../hooks/accounts";
import { useMomentLabel, useProfile, useRecordActions, useToday } from "../../hooks/store";
import { wallClock } from "../../utils/calendar.js";
import { shortDate } from "../../utils/dateLabels.js";
import { Button, EmptyView, Notice, Row, RowGroup, Screen, Segmented, useConfirm } from "../ui";
import { FEED_GUIDES } from "./feedGuides";
import { GuideSteps } from "./GuideSteps";

const GUIDE_OPTIONS = Object.entries(FEED_GUIDES).map(([value, { label }]) => ({ value, label }));
const THIS_MACHINE_ONLY = /\/\/(?:localhost|127\.0\.0\.1|\[::1\])[:/]/;

const REPLACEMENT = {
  title: "Replace the key?",
  message: "The old key stops working at once. Paste the new one into each automation.",
  confirmTitle: "Replace",
};
const REVOCATION = {
  title: "Revoke the key?",
  message: "Nothing more arrives by itself until you reconnect. What has arrived stays.",
  confirmTitle: "Revoke",
  destructive: true,
};

function Invitation({ account, feed }) {
  const { edit } = useRecordActions();
  const start = { busy: feed.busy, onPress: feed.issue };
  if (account.status !== "needs_reauth") {
    return (
      <EmptyView
        icon="bolt"
        title="Purchases arrive as you pay"
        message="Your phone's wallet or a script sends them with a key. The key can only add to this account, and can read nothing."
        actions={[{ title: "Create a key", ...start }]}
      />
    );
  }
  const giveUp = () => edit("linked-accounts", account.id, { status: "active" });
  return (
    <EmptyView
      icon="warning"
      title="The key no longer works"
      message="It was revoked or has expired. Reconnecting gives you a new one to paste into your automation."
      actions={[
        { title: "Reconnect", ...start },
        { title: "Use statements only", onPress: giveUp },
      ]}
    />
  );
}

function Connected({ account, feed }) {
  const today = useToday();
  const { timezone } = useProfile();
  const momentLabel = useMomentLabel();
  const confirm = useConfirm();
  const [guide, setGuide] = useState(Platform.OS === "android" ? "android" : "iphone");
  const { lastFeedAt, feedKeyExpiresAt } = account;
  const asking = (wording, act) => async () => (await confirm(wording)) && act();
  const expiry = feedKeyExpiresAt && shortDate(wallClock(feedKeyExpiresAt, timezone).day, today);

  return (
    <>
      <RowGroup>
        <Row
          icon="clock"
          title="Last arrival"
          value={lastFeedAt ? momentLabel(lastFeedAt) : "Nothing yet"}
          valueTone={lastFeedAt ? "good" : "muted"}
        />
        {expiry && <Row icon="lock" title="Key works until" value={expiry} />}
      </RowGroup>
      <Notice
        tone={feed.key ? "warn" : "muted"}
        icon="lock"
        message={
          feed.key
            ? "Your key is in the steps below. Copy it now: it is shown only this once."
            : "The key was shown once and cannot be shown again. If you need it, replace it."
        }
      />
      <Segmented label="Set-up guide" options={GUIDE_OPTIONS} value={guide} onChange={setGuide} />
      <GuideSteps steps={FEED_GUIDES[guide].steps(feed)} />
      {THIS_MACHINE_ONLY.test(feed.address) && (
        <Notice message="This address works only on the computer that runs the server. A phone needs one that it can reach." />
      )}
      <Button
        variant="secondary"
        title="Replace the key"
        busy={feed.busy}
        onPress={asking(REPLACEMENT, feed.issue)}
      />
      <Button
        variant="destructive"
        title="Revoke the key"
        disabled={feed.busy}
        onPress={asking(REVOCATION, feed.revoke)}
      />
    </>
  );
}

export function FeedSetup({ account }) {
  const feed = useFeedKey(account);
  const Content = feed.hasKey || feed.key ? Connected : Invitation;
  return (
    <Screen
      title="Automatic tracking"
      subtitle={`For ${account.name}`}
      back={`/accounts/${account.id}`}
    >
      <Content account={account} feed={feed} />
      <Notice tone="bad" message={feed.error} />
    </Screen>
  );
}
