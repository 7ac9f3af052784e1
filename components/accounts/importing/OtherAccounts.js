import { ACCOUNT_KINDS } from "../../../constants/accounts.js";
import { useAccountList } from "../../../hooks/accounts";
import { Row, RowGroup, Text } from "../../ui";

// What the readers call an account that its file gives no name.
const UNNAMED = /^(Account|No account|Table \d+)\b.*| ending \d{4}.*/;

/** After one account of a file, the way on to the rest. */
export function WaitingAccounts({ job }) {
  if (job.waiting.length === 0) return null;
  return (
    <RowGroup title="Also in this file">
      {job.waiting.map((name) => (
        <Row key={name} icon="file" title={`Import ${name}`} onPress={() => job.place(name)} />
      ))}
    </RowGroup>
  );
}

export function DestinationQuestion({ job }) {
  const used = [job.account, ...(job.filled ?? [])].map(({ id }) => id);
  const free = useAccountList().linked.filter(({ id, sample }) => !sample && !used.includes(id));
  const name = job.placing.replace(UNNAMED, "");
  return (
    <>
      <Text variant="figure">Where does “{job.placing}” go?</Text>
      {free.length > 0 && (
        <RowGroup title="One of your accounts">
          {free.map((account) => (
            <Row
              key={account.id}
              icon={ACCOUNT_KINDS[account.type].icon}
              title={account.name}
              onPress={() => job.importNext({ account })}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup title="A new account">
        {Object.entries(ACCOUNT_KINDS).map(([type, { label }]) => (
          <Row
            key={type}
            icon="plus"
            title={`New ${label.toLowerCase()} account`}
            onPress={() => job.importNext({ wanted: { type, name } })}
          />
        ))}
      </RowGroup>
    </>
  );
}
