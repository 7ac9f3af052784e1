import { EntryScreen, MissingScreen } from "../../components/transactions";
import { useTransaction } from "../../hooks/transactions";

export default function EditTransactionRoute() {
  const row = useTransaction();
  return row ? <EntryScreen row={row} /> : <MissingScreen />;
}
