import { useConfirm, useToast } from "../../components/ui";
import { findCategory } from "../../utils/ledger/categories.js";
import { breaksPair, canBecomeRule, editsFor } from "../../utils/ledger/corrections.js";
import { TRANSFER } from "../../utils/ledger/listing.js";
import { useMerchantRule } from "../insights";
import { useBook, useRecordActions } from "../store";

const UNPAIR = {
  title: "Unpair this move?",
  message: "It is one side of a move between your accounts. Each side will then count by itself.",
  confirmTitle: "Unpair",
};

/** The ways to put a transaction right in a tap. A refusal is shown as a toast. */
export function useCorrection() {
  const book = useBook();
  const { edit } = useRecordActions();
  const saveRule = useMerchantRule();
  const confirm = useConfirm();
  const toast = useToast();

  function saves(write) {
    try {
      write();
      return true;
    } catch (error) {
      toast(error.message);
      return false;
    }
  }

  const change = (row, fields) => saves(() => edit("transactions", row.id, fields));

  function applyToMerchant({ merchant }, categoryId) {
    if (saves(() => saveRule(merchant, { categoryId })))
      toast(`${merchant} now goes to ${findCategory(book, categoryId).name}.`);
  }

  async function correct(row, choice) {
    if (breaksPair(book, row, choice) && !(await confirm(UNPAIR))) return;
    if (!editsFor(book, row, choice).every((fields) => change(row, fields))) return;
    // The message outlasts a move to another merchant's screen, so it names its own.
    const saved = `${row.merchant} saved as ${choice === TRANSFER ? "a transfer" : findCategory(book, choice).name}.`;
    if (!canBecomeRule(book, row, choice)) return toast(saved);
    toast(`${saved} Apply to all from this merchant?`, {
      title: "Apply",
      onPress: () => applyToMerchant(row, choice),
    });
  }

  function toggleExcluded(row) {
    if (!change(row, { excluded: !row.excluded })) return;
    toast(`${row.merchant} ${row.excluded ? "counts again" : "is excluded from your totals"}.`, {
      title: "Undo",
      onPress: () => change(row, { excluded: row.excluded }),
    });
  }

  return { change, correct, applyToMerchant, toggleExcluded };
}
