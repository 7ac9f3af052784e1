import { useState } from "react";
import { useAccountList, useStatementImport } from "../../hooks/accounts";
import { useToday } from "../../hooks/store";
import { spanLabel } from "../../utils/ledger/accountStanding.js";
import { Button, Card, Column, Icon, Row, RowGroup, Text } from "../ui";
import { AccountTypeField } from "./AccountTypeField";
import { ImportSheet } from "./importing";
import { SampleBank } from "./SampleBank";

/** For onboarding: imports a statement or links the sample bank without leaving the screen. */
export function FirstAccountChoices() {
  const today = useToday();
  const [chosenType, setType] = useState(null);
  const job = useStatementImport(() => setType(null));
  const { linked } = useAccountList();
  const imported = linked.filter(({ sample, covered }) => !sample && covered.length > 0);
  // The file after a checking account's is most often a card's, whose refunds are not income.
  const hasChecking = imported.some((account) => account.type === "checking");
  const type = chosenType ?? (hasChecking ? "credit" : "checking");

  return (
    <>
      {imported.length > 0 && (
        <RowGroup>
          {imported.map(({ id, name, covered }) => (
            <Row
              key={id}
              start={<Icon name="done" tone="good" />}
              title={name}
              subtitle={spanLabel(
                { from: covered[0].from, through: covered.at(-1).through },
                today,
              )}
            />
          ))}
        </RowGroup>
      )}
      <Card>
        <Column gap="xxs">
          <Text variant="heading">
            {imported.length > 0 ? "Add another account" : "Import a statement"}
          </Text>
          <Text tone="muted">Download it from your bank as OFX, CSV, Excel, CAMT or QIF.</Text>
        </Column>
        <AccountTypeField value={type} onChange={setType} />
        <Button
          icon="upload"
          title="Choose a file"
          variant={linked.length > 0 ? "secondary" : "primary"}
          onPress={() => job.start({ wanted: { type } })}
        />
      </Card>
      <SampleBank />
      <ImportSheet job={job} />
    </>
  );
}
