import { useSyncStatus } from "../../../hooks/store";
import { SPACE } from "../../../src/design";
import { countOf } from "../../../utils/wording.js";
import { Button, Column, EmptyView, ProgressBar, Sheet, Spinner, Text } from "../../ui";
import { ColumnsQuestion } from "./ColumnsQuestion";
import { ImportPreview } from "./ImportPreview";
import { ImportQuestion } from "./ImportQuestion";
import { ImportResult } from "./ImportResult";
import { DestinationQuestion } from "./OtherAccounts";

// Sending, matching and updating the phone each take a third of the bar.
function progressOf({ step, sent = 0, summary }, synced) {
  if (step === "undoing") return { message: "Undoing the import…" };
  if (step === "updating") return { message: "Updating your budget…", share: (2 + synced) / 3 };
  if (step === "reading") return { message: "Reading the file…", share: sent / 2 };
  const matching = `Matching ${countOf(summary.count, "transaction")}…`;
  return { message: sent < 1 ? "Sending the file…" : matching, share: sent / 3 };
}

function Working({ job }) {
  const synced = useSyncStatus((status) => status.progress ?? 0);
  const { message, share } = progressOf(job, synced);
  return (
    <Column role="status" gap="lg" style={{ paddingVertical: SPACE.xxl }}>
      <Spinner tone="text" size="large" />
      <Text variant="strong" align="center">
        {message}
      </Text>
      {share !== undefined && <ProgressBar label={message} value={share} />}
    </Column>
  );
}

function Failure({ job }) {
  const isFileFault = Boolean(job.error.field);
  return (
    <Column role="alert">
      <EmptyView
        icon={isFileFault ? "warning" : "offline"}
        title={isFileFault ? "This file can't be imported" : "That didn't go through"}
        message={job.error.message}
        actions={[
          isFileFault
            ? { title: "Choose another file", onPress: job.chooseAnother }
            : { title: "Try again", onPress: job.retry },
        ]}
      />
    </Column>
  );
}

function PreviewFooter({ job: { summary, confirm, chooseAnother } }) {
  const changes = summary.added + summary.updated;
  if (changes > 0) {
    return <Button haptic title={`Import ${countOf(changes, "transaction")}`} onPress={confirm} />;
  }
  return (
    <>
      <Button title="Choose another file" onPress={chooseAnother} />
      {summary.through && (
        <Button variant="quiet" title="Update dates and balance only" onPress={confirm} />
      )}
    </>
  );
}

function ResultFooter({ job }) {
  // A file with nothing new may be an earlier import again, which this must not undo.
  const canUndo = job.result.added + job.result.updated > 0;
  return (
    <>
      <Button title="Done" onPress={job.close} />
      {canUndo && (
        <Button variant="quiet" icon="undo" title="Undo this import" onPress={job.undo} />
      )}
    </>
  );
}

const VIEWS = {
  question: { title: "One question", Body: ImportQuestion },
  placing: { title: "The next account", Body: DestinationQuestion },
  columns: { title: "Point out the columns", Body: ColumnsQuestion },
  preview: { title: "Does this look right?", Body: ImportPreview, Footer: PreviewFooter },
  done: { Body: ImportResult, Footer: ResultFooter },
  failed: { Body: Failure },
};

/** Shows a `useStatementImport` job, from the moment that a file is chosen. */
export function ImportSheet({ job }) {
  if (!job.step) return null;
  const asksForColumns = job.step === "question" && job.error.field === "columns";
  const view = VIEWS[asksForColumns ? "columns" : job.step];
  const { title = "Import a statement", Body = Working, Footer } = view ?? {};
  return (
    <Sheet
      title={title}
      subtitle={job.file?.name}
      onClose={job.close}
      footer={Footer && <Footer job={job} />}
    >
      <Body job={job} />
    </Sheet>
  );
}
