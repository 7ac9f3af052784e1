import { useMoney } from "../../hooks/store";
import { CADENCES } from "../../utils/bills/index.js";
import { shortDate } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { Button, Card, CategoryIcon, Column, Inline, Section, Text } from "../ui";
import { useBillAnswers } from "./useBillAnswers";

function Suggestion({ repeat, book, today, answer }) {
  const money = useMoney();
  const { merchant, amount, cadence, dueDate, categoryId, payments } = repeat;
  const subject = `${merchant}, ${money(amount)}`;
  return (
    <Card>
      <Inline gap="md">
        <CategoryIcon category={findCategory(book, categoryId)} />
        <Column gap="none" grow>
          <Inline spread yields align="flex-start">
            <Column grow>
              <Text>{merchant}</Text>
            </Column>
            <Text variant="amount">{money(amount)}</Text>
          </Inline>
          <Text variant="small" tone="muted">
            {CADENCES[cadence].label} · due {shortDate(dueDate, today)} · paid {payments.length}{" "}
            times
          </Text>
        </Column>
      </Inline>
      <Inline wrap gap="md">
        <Button
          small
          haptic
          variant="secondary"
          title="Set aside"
          label={`Set aside ${subject}`}
          onPress={() => answer([repeat], "set_aside")}
        />
        <Button
          small
          variant="quiet"
          title="Not a bill"
          label={`Not a bill: ${subject}`}
          onPress={() => answer([repeat], "dismissed")}
        />
      </Inline>
    </Card>
  );
}

export function SuggestedBills({ suggested, book, today }) {
  const answer = useBillAnswers();
  if (suggested.length === 0) return null;
  const acceptAll = () => answer(suggested, "set_aside");
  return (
    <Section
      title="Suggested"
      subtitle="Found in your history"
      action={
        suggested.length > 1 && <Button small haptic title="Set all aside" onPress={acceptAll} />
      }
    >
      {suggested.map((repeat) => (
        <Suggestion key={repeat.key} {...{ repeat, book, today, answer }} />
      ))}
    </Section>
  );
}
