import { useStatementImport } from "../../hooks/accounts";
import { Button, leaveScreen, Notice, Screen } from "../ui";
import { GuideSteps } from "./GuideSteps";
import { ImportSheet } from "./importing";

const STEPS = [
  { text: "Open the account in your bank's app or website, and look for Download or Export." },
  {
    text: "Pick the period. Three full months give the budget its basis. Overlap is fine: nothing is counted twice.",
  },
  { text: "Choose OFX or QFX if offered. CSV, Excel, CAMT.053 and QIF work too. PDF does not." },
  { text: "Choose the file here. You see what it holds before anything is added." },
];

export function ImportHelp({ account }) {
  const home = `/accounts/${account.id}`;
  const job = useStatementImport(() => leaveScreen(home));
  return (
    <Screen
      title="Import a statement"
      subtitle={`Into ${account.name}`}
      back={home}
      footer={<Button icon="upload" title="Choose a file" onPress={() => job.start({ account })} />}
    >
      <GuideSteps steps={STEPS} />
      <Notice
        icon="lock"
        message="The file is read and then discarded. Of the account's number, only the last four digits are kept."
      />
      <ImportSheet job={job} />
    </Screen>
  );
}
