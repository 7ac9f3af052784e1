import { useBook, useMoney } from "../../hooks/store";
import { useCorrection } from "../../hooks/transactions";
import { choiceOf, kindsOpenTo } from "../../utils/ledger/corrections.js";
import { TRANSFER } from "../../utils/ledger/listing.js";
import { CategoryPicker } from "../ui";

const AS_TRANSFER = [{ value: TRANSFER, label: "Transfer", icon: "transfer" }];

/** The second of the two taps: choosing a category saves it. */
export function CorrectionPicker({ row, onClose }) {
  const book = useBook();
  const money = useMoney();
  const { correct } = useCorrection();
  const amount = money(row.amount, { signed: true });
  return (
    <CategoryPicker
      visible
      title={row.merchant}
      subtitle={row.amount > 0 ? `${amount} · A spending category makes it a refund` : amount}
      kinds={kindsOpenTo(book, row)}
      last={AS_TRANSFER}
      value={choiceOf(row)}
      onChange={(choice) => correct(row, choice)}
      onClose={onClose}
    />
  );
}
