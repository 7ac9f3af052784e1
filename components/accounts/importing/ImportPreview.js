import { ACCOUNT_KINDS } from "../../../constants/accounts.js";
import { useMoney, useToday } from "../../../hooks/store";
import { shortDate } from "../../../utils/dateLabels.js";
import { spanLabel } from "../../../utils/ledger/accountStanding.js";
import { toHundredths } from "../../../utils/money.js";
import { countOf } from "../../../utils/wording.js";
import { Column, Notice, Row, RowGroup, Text } from "../../ui";
import { FlowTiles } from "../FlowTiles";
import { SkippedLines } from "./ImportResult";

const SHOWN_ROWS = 5;
const DOUBTS = [
  { question: "dateOrder", title: "Day and month are swapped", formats: ["csv", "xlsx", "qif"] },
  { question: "purchases", title: "Money in and out are swapped", formats: ["csv", "xlsx", "qif"] },
  { question: "columns", title: "Point out the columns", formats: ["csv", "xlsx"] },
];

function destinationOf({ account, wanted }) {
  return wanted ? `a new ${ACCOUNT_KINDS[account.type].label.toLowerCase()} account` : account.name;
}

function BalanceCheck({ summary: { balancesChecked, balanceGapLine } }) {
  if (balancesChecked)
    return <Notice tone="good" message="The rows add up to the bank's own balances." />;
  if (!balanceGapLine) return null;
  return (
    <Notice
      tone="warn"
      message={`The balance on line ${balanceGapLine} does not follow from the rows. The download may be filtered, or rows may be missing.`}
    />
  );
}

function TypeCheck({ job: { summary, account, wanted, wasSent, changeType } }) {
  const stated = summary.accountType;
  // Banks call many savings accounts checking, so only a card is sure to be a mistake.
  if (!stated || stated === account.type || (!wanted && ![stated, account.type].includes("credit")))
    return null;
  const [fileKind, ownKind] = [stated, account.type].map((type) =>
    ACCOUNT_KINDS[type].label.toLowerCase(),
  );
  return (
    <Notice
      tone="warn"
      message={`This file is from a ${fileKind} account, and ${account.name} is a ${ownKind} account.`}
      actions={
        wanted && !wasSent
          ? [
              {
                title: `Make it a ${fileKind} account`,
                variant: "secondary",
                onPress: () => changeType(stated),
              },
            ]
          : []
      }
    />
  );
}

export function ImportPreview({ job }) {
  const today = useToday();
  const money = useMoney();
  const { summary } = job;
  const { count, added, updated, skipped, rows } = summary;

  const doubts = DOUBTS.filter(({ formats }) => formats.includes(summary.format));
  const known = [
    skipped > 0 && `${skipped.toLocaleString("en")} already here`,
    updated > 0 && `${updated.toLocaleString("en")} to update`,
  ];
  if (count === 0)
    return <Notice message="This file lists no transactions. Try a longer period." />;

  return (
    <>
      {job.isUndone && <Notice tone="good" message="The import was undone." />}
      {job.isSettled && <Notice message="The file itself settles that, so nothing changed." />}
      <Column gap="xxs">
        <Text variant="figure">
          {added > 0 ? countOf(added, "new transaction") : "Nothing new"}
        </Text>
        <Text tone="muted">
          {[spanLabel(summary, today), ...known].filter(Boolean).join(" · ")}
        </Text>
        <Text tone="muted">Into {destinationOf(job)}</Text>
      </Column>
      <FlowTiles
        moneyIn={toHundredths(summary.moneyIn)}
        moneyOut={toHundredths(summary.moneyOut)}
      />
      <TypeCheck job={job} />
      <BalanceCheck summary={summary} />
      <SkippedLines summary={summary} />
      <RowGroup
        title={
          count > SHOWN_ROWS
            ? `First ${SHOWN_ROWS} of ${count.toLocaleString("en")}`
            : "In this file"
        }
      >
        {rows.slice(0, SHOWN_ROWS).map(({ date, merchant, amount, pending }, index) => (
          <Row
            key={index}
            title={merchant}
            subtitle={`${shortDate(date, today)}${pending ? " · Pending" : ""}`}
            value={money(toHundredths(amount), { signed: true })}
            valueTone={amount > 0 ? "good" : "text"}
          />
        ))}
      </RowGroup>
      {doubts.length > 0 && (
        <RowGroup title="Something wrong?">
          {doubts.map(({ question, title }) => (
            <Row key={question} title={title} onPress={() => job.askAgain(question)} />
          ))}
        </RowGroup>
      )}
    </>
  );
}
