import { useBook } from "../../../hooks/store";
import { useCorrection } from "../../../hooks/transactions";
import { choiceFor, kindsOpenTo } from "../../../utils/ledger/corrections.js";
import { TRANSFER } from "../../../utils/ledger/listing.js";
import { ChoiceField } from "../../ui";

const MEANINGS = {
  expense: { label: "Spending", hint: "Comes out of its month’s budget." },
  refund: { label: "Refund", hint: "Lowers your spending in its category. It is not income." },
  income: { label: "Income", hint: "Counts toward the income that your budget is built on." },
  saving: { label: "Saving", hint: "Changes what you saved, and is neither spending nor income." },
  [TRANSFER]: {
    label: "Transfer",
    hint: "A move between your own accounts counts toward nothing.",
  },
};

export function CountsAs({ row }) {
  const book = useBook();
  const { correct } = useCorrection();
  const meaningOf = (kind) => MEANINGS[kind === "expense" && row.amount > 0 ? "refund" : kind];
  const current = row.transfer ? TRANSFER : row.type;
  return (
    <ChoiceField
      segmented
      label="Counts as"
      hint={row.excluded ? "Nothing, while it is excluded." : meaningOf(current).hint}
      options={[...kindsOpenTo(book, row), TRANSFER].map((kind) => ({
        value: kind,
        label: meaningOf(kind).label,
      }))}
      value={current}
      onChange={(kind) => kind !== current && correct(row, choiceFor(book, row, kind))}
    />
  );
}
