import { useState } from "react";
import { countOf } from "../../../utils/wording.js";
import { Column, IconDisc, Notice, Text } from "../../ui";
import { WaitingAccounts } from "./OtherAccounts";

const FIRST_NAMED = 3;

/** "12 added, 3 already here" */
export function outcomeLabel({ added, updated, skipped }) {
  const parts = [
    [added, "added"],
    [updated, "updated"],
    [skipped, "already here"],
  ].filter(([count]) => count > 0);
  return (
    parts.map(([count, fate]) => `${count.toLocaleString("en")} ${fate}`).join(", ") ||
    "No transactions"
  );
}

export function SkippedLines({ summary: { skippedLines, skippedLineCount } }) {
  const [isOpen, setOpen] = useState(false);
  if (skippedLineCount === 0) return null;
  const named = isOpen ? skippedLines : skippedLines.slice(0, FIRST_NAMED);
  const showAll = { title: "Show more", variant: "secondary", onPress: () => setOpen(true) };
  return (
    <Notice
      tone="warn"
      title={`${countOf(skippedLineCount, "line")} left out`}
      actions={named.length < skippedLines.length ? [showAll] : []}
    >
      {named.map(({ line, reason }, index) => (
        <Text key={index} variant="small">
          Line {line}: {reason}
        </Text>
      ))}
    </Notice>
  );
}

export function ImportResult({ job }) {
  const { result, account, isOnPhone, error } = job;
  return (
    <>
      <Column role="status" align="center">
        <IconDisc name="check" tone="good" size={56} />
        <Text variant="figure" align="center">
          {account.name} is updated
        </Text>
        <Text tone="muted" align="center">
          {outcomeLabel(result)}
        </Text>
      </Column>
      {!isOnPhone && <Notice icon="offline" message="They show here once you are back online." />}
      <Notice tone="bad" message={error?.message} />
      <SkippedLines summary={result} />
      <WaitingAccounts job={job} />
    </>
  );
}
