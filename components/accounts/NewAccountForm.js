import { router } from "expo-router";
import { useNewAccount, useStatementImport } from "../../hooks/accounts";
import { IconDisc, Notice, Row, RowGroup, TextField, useRecordForm } from "../ui";
import { AccountTypeField } from "./AccountTypeField";
import { ImportSheet } from "./importing";
import { SampleBank } from "./SampleBank";

export function NewAccountForm() {
  const { nameFor, check, add } = useNewAccount();
  const form = useRecordForm({ type: "checking", name: "" }, check, { guarded: false });
  const job = useStatementImport((account) => router.replace(`/accounts/${account.id}`));

  // A browser opens its file picker only straight from a tap, so nothing is awaited first.
  const ifValid = (go) => () => {
    try {
      check(form.values);
    } catch {
      return form.submit();
    }
    return go(form.values);
  };

  return (
    <>
      <AccountTypeField {...form.field("type")} />
      <TextField
        label="Name"
        placeholder={job.account?.name ?? nameFor(form.values.type)}
        {...form.field("name")}
      />
      <Notice tone="bad" message={form.error} />
      <RowGroup
        title="Bring in its transactions"
        footnote="You can use both, and a purchase is still counted once. Only the last four digits of the account are kept."
      >
        <Row
          start={<IconDisc name="upload" />}
          title="Import a statement"
          subtitle="An OFX, CSV, Excel, CAMT or QIF file from any bank"
          onPress={ifValid((wanted) => job.start({ wanted }))}
        />
        <Row
          start={<IconDisc name="bolt" />}
          title="Track automatically"
          subtitle="Card taps arrive from your phone's wallet"
          onPress={ifValid((wanted) => router.replace(`/accounts/${add(wanted).id}/feed`))}
        />
      </RowGroup>
      <SampleBank onLinked={() => router.dismissTo("/")} />
      <ImportSheet job={job} />
    </>
  );
}
