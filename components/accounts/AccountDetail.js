import { router } from "expo-router";
import { useState } from "react";
import { useStatementImport } from "../../hooks/accounts";
import { openTransactions } from "../../hooks/links";
import { useMomentLabel, useMoney, useToday } from "../../hooks/store";
import { monthTitle, shortDate } from "../../utils/dateLabels.js";
import { dataThrough } from "../../utils/ledger/accountStanding.js";
import { Button, Card, leaveScreen, Notice, RoundButton, Row, RowGroup, Screen, Text } from "../ui";
import { accountCaption, StatusBadge } from "./AccountList";
import { AccountRemoval } from "./AccountRemoval";
import { FlowTiles } from "./FlowTiles";
import { ImportHistory } from "./ImportHistory";
import { ImportSheet } from "./importing";
import { RenameSheet } from "./RenameSheet";
import { SampleBank } from "./SampleBank";

function Balance({ account: { balance, balanceDate } }) {
  const money = useMoney();
  const today = useToday();
  if (balance === null) return null;
  return (
    <Card gap="xxs">
      <Text variant="label" tone="muted">
        Balance on {shortDate(balanceDate, today)}
      </Text>
      <Text variant="metric">{money(balance)}</Text>
    </Card>
  );
}

function Standing({ account, openFeed }) {
  const today = useToday();
  const momentLabel = useMomentLabel();
  const through = dataThrough(account, today);
  const isOwn = !account.sample && account.status !== "removed";
  const isActive = !account.sample && account.status === "active";
  const isTracking = Boolean(account.feedKeyExpiresAt);
  return (
    <RowGroup>
      <Row
        icon="link"
        title="Status"
        value={isActive ? "Active" : undefined}
        end={<StatusBadge account={account} />}
      />
      <Row
        icon="calendar"
        title="Data through"
        value={through ? shortDate(through, today) : "None yet"}
      />
      {isOwn && (
        <Row
          icon="bolt"
          title="Automatic tracking"
          subtitle={account.lastFeedAt && `Last arrival: ${momentLabel(account.lastFeedAt)}`}
          value={isTracking ? "On" : "Off"}
          valueTone={isTracking ? "good" : "muted"}
          onPress={openFeed}
        />
      )}
      <Row
        icon="list"
        title="Transactions"
        onPress={() => openTransactions({ accountId: account.id })}
      />
    </RowGroup>
  );
}

export function AccountDetail({ account, flow, imports }) {
  const job = useStatementImport();
  const [isRenaming, setRenaming] = useState(false);
  const canImport = !account.sample && account.status !== "removed";
  const openFeed = () => router.push(`/accounts/${account.id}/feed`);

  return (
    <Screen
      title={account.name}
      subtitle={accountCaption(account)}
      back="/accounts"
      action={<RoundButton icon="edit" label="Rename" onPress={() => setRenaming(true)} />}
      footer={
        canImport && (
          <Button icon="upload" title="Import a statement" onPress={() => job.start({ account })} />
        )
      }
    >
      {account.status === "needs_reauth" && (
        <Notice
          tone="warn"
          title="Automatic tracking has stopped"
          message="Its key was revoked or has expired, so nothing new arrives by itself."
          actions={[{ title: "Reconnect", variant: "secondary", onPress: openFeed }]}
        />
      )}
      <Balance account={account} />
      <FlowTiles {...flow} period={monthTitle(flow.month)} />
      <Standing account={account} openFeed={openFeed} />
      {account.sample ? (
        <SampleBank onRemoved={() => leaveScreen("/accounts")} />
      ) : (
        <>
          <ImportHistory account={account} imports={imports} />
          <AccountRemoval account={account} />
        </>
      )}
      {isRenaming && <RenameSheet account={account} onClose={() => setRenaming(false)} />}
      <ImportSheet job={job} />
    </Screen>
  );
}
