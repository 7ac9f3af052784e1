import { router } from "expo-router";
import { ACCOUNT_KINDS } from "../../constants/accounts.js";
import { useAccountList } from "../../hooks/accounts";
import { useMoney, useToday } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { dataThrough } from "../../utils/ledger/accountStanding.js";
import { Badge, EmptyView, IconDisc, Inline, Row, RowGroup, Text } from "../ui";
import { SampleBank } from "./SampleBank";

const linkAccount = () => router.push("/accounts/new");

/** "Checking ending 1234", or null where it would only repeat the name. */
export function accountCaption({ name, type, mask }) {
  const { label } = ACCOUNT_KINDS[type];
  if (mask) return `${label} ending ${mask}`;
  return name === label ? null : `${label} account`;
}

export function StatusBadge({ account }) {
  if (account.status === "needs_reauth") return <Badge title="Reconnect" tone="warn" />;
  if (account.status === "removed") return <Badge title="Removed" />;
  return account.sample ? <Badge title="Sample" /> : null;
}

function AccountRow({ account }) {
  const money = useMoney();
  const today = useToday();
  const through = dataThrough(account, today);
  const caption = accountCaption(account);
  const idle = account.lastFeedAt ? "Card taps only" : "No data yet";
  const reach = through
    ? `Through ${through === today ? "today" : shortDate(through, today)}`
    : idle;
  return (
    <Row
      start={<IconDisc name={ACCOUNT_KINDS[account.type].icon} />}
      chevron={false}
      onPress={() => router.push(`/accounts/${account.id}`)}
    >
      <Inline spread wrap gap="xs">
        <Text variant="strong">{account.name}</Text>
        {account.balance !== null && <Text variant="amount">{money(account.balance)}</Text>}
      </Inline>
      {caption && (
        <Text variant="small" tone="muted">
          {caption}
        </Text>
      )}
      <Inline spread wrap gap="xs">
        <Text variant="small" tone="muted">
          {reach}
        </Text>
        <StatusBadge account={account} />
      </Inline>
    </Row>
  );
}

const toRow = (account) => <AccountRow key={account.id} account={account} />;

/** The linked accounts as one group of rows, for the Profile tab. */
export function AccountRows() {
  const { linked, removed } = useAccountList();
  return (
    <RowGroup title="Linked accounts">
      {linked.map(toRow)}
      <Row icon="plus" title="Link an account" onPress={linkAccount} />
      {linked.length + removed.length > 0 && (
        <Row icon="list" title="Manage accounts" onPress={() => router.push("/accounts")} />
      )}
    </RowGroup>
  );
}

export function AccountList() {
  const { linked, removed } = useAccountList();
  return (
    <>
      {linked.length > 0 ? (
        <RowGroup>
          {linked.map(toRow)}
          <Row icon="plus" title="Link an account" onPress={linkAccount} />
        </RowGroup>
      ) : (
        <EmptyView
          icon="bank"
          title="No accounts linked"
          message="Import a statement from any bank, or have card taps arrive by themselves. You never give a bank password."
          actions={[{ title: "Link an account", onPress: linkAccount }]}
        />
      )}
      {removed.length > 0 && (
        <RowGroup title="Removed" footnote="Their transactions stay in your history.">
          {removed.map(toRow)}
        </RowGroup>
      )}
      <SampleBank />
    </>
  );
}
