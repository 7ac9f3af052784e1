import { useRef, useState } from "react";
import { LIMITS } from "../../constants/limits.js";
import { pickFile } from "../../storage/device/pickFile";
import { FieldError } from "../../utils/FieldError.js";
import { useRecordActions, useServer } from "../store";
import { BANK_TIMEOUT_MS } from "./useBankRequest";
import { useNewAccount } from "./useNewAccount";

const TOO_LARGE = `This file is over ${LIMITS.statementMegabytes} MB. Download a shorter period.`;
const BUSY_STEPS = ["importing", "updating", "undoing"];

function isQuestion(error) {
  return error.field === "columns" || Boolean(error.choices);
}

/**
 * One statement, from choosing the file to undoing it. `step` is null, "reading", "question",
 * "preview", "importing", "updating", "done", "undoing", "placing" or "failed".
 *
 * `start({ account })` imports into an account. `start({ wanted: { type, name } })` makes one, which
 * is kept only if something is imported. `onClosed` gets the account if anything was.
 *
 * A file of several accounts has the rest in `waiting`. `place(name)` asks where one of them goes,
 * and `importNext` takes the answer, in the same form as `start`.
 */
export function useStatementImport(onClosed) {
  const { http, sync } = useServer();
  const { remove } = useRecordActions();
  const newAccount = useNewAccount();
  const [job, setJob] = useState({ step: null });
  // A reply to an earlier attempt, or to one that was closed, is dropped.
  const attempt = useRef(0);

  async function run(base, step, work) {
    const mine = ++attempt.current;
    const show = (more) => attempt.current === mine && setJob({ ...base, error: null, ...more });
    show({ step });
    try {
      show(await work(show));
    } catch (error) {
      const failedStep = base.result ? "done" : "failed";
      show({ step: isQuestion(error) ? "question" : failedStep, error });
    }
  }

  async function upload({ account, file, answers }, options, onProgress) {
    if (!file.bytes) throw new FieldError("file", TOO_LARGE);
    const { data } = await http.post(`/linked-accounts/${account.id}/statements`, file.bytes, {
      params: { ...answers, ...options },
      headers: { "Content-Type": "application/octet-stream" },
      timeout: BANK_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => onProgress(progress),
    });
    return data;
  }

  function preview({ account, wanted, wasSent, file, answers, filled, waiting }, askAgain) {
    const base = { account, wanted, wasSent, file, answers, filled, waiting };
    return run(base, "reading", async (show) => {
      // The server may not have heard of an account that was only just made.
      await sync();
      const onProgress = (sent) => show({ step: "reading", sent });
      const summary = await upload(base, { preview: true, askAgain }, onProgress);
      return { step: "preview", summary, isSettled: Boolean(askAgain) };
    });
  }

  async function start({ account, wanted, wasSent, filled }) {
    const file = await pickFile(LIMITS.statementMegabytes * 2 ** 20).catch(() => {
      const error = new FieldError("file", "That file could not be opened. Try saving it again.");
      setJob({ account, wanted, wasSent, filled, step: "failed", error });
    });
    if (file)
      await preview({
        account: account ?? newAccount.add(wanted),
        wanted,
        wasSent,
        filled,
        file,
        answers: {},
      });
  }

  function confirm() {
    return run({ ...job, wasSent: true }, "importing", async (show) => {
      // The preview has named any row that cannot be read.
      const result = await upload(job, { unreadableRows: "skip" }, (sent) =>
        show({ step: "importing", sent }),
      );
      show({ step: "updating" });
      const waiting = job.waiting ?? result.otherAccounts;
      return { step: "done", result, waiting, isOnPhone: await sync() };
    });
  }

  function undo() {
    return run(job, "undoing", async () => {
      await http.post(`/imports/${job.result.importId}/undo`, {}, { timeout: BANK_TIMEOUT_MS });
      await sync();
      return { step: "preview", result: null, wasSent: false, isUndone: true };
    });
  }

  function importNext({ account, wanted }) {
    return preview({
      account: account ?? newAccount.add(wanted),
      wanted,
      file: job.file,
      answers: { statementAccount: job.placing },
      filled: [...(job.filled ?? []), job.account],
      waiting: job.waiting.filter((name) => name !== job.placing),
    });
  }

  // An account's type is fixed, so one that was made for this file is made again.
  function changeType(type) {
    remove("linked-accounts", job.account.id);
    const wanted = { ...job.wanted, type };
    return preview({ ...job, wanted, account: newAccount.add(wanted) });
  }

  function close() {
    if (BUSY_STEPS.includes(job.step)) return;
    attempt.current++;
    setJob({ step: null });
    // An import whose reply was lost may have gone through, so its account stays.
    if (job.wanted && job.account && !job.wasSent) remove("linked-accounts", job.account.id);
    const imported = job.result ? job.account : job.filled?.at(-1);
    if (imported) onClosed?.(imported);
  }

  return {
    ...job,
    start,
    confirm,
    undo,
    changeType,
    close,
    importNext,
    place: (placing) => setJob({ ...job, step: "placing", placing }),
    chooseAnother: () => start(job),
    retry: () => preview(job),
    askAgain: (question) => preview(job, question),
    answer: (answers) => preview({ ...job, answers: withAnswers(job.answers, answers) }),
  };
}

// Columns are pointed out as a set, so a new set replaces the last.
function withAnswers(earlier, given) {
  const replacesColumns = "dateColumn" in given;
  const kept = Object.entries(earlier).filter(
    ([name]) => !(replacesColumns && name.endsWith("Column")),
  );
  return { ...Object.fromEntries(kept), ...given };
}
