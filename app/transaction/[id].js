import { DetailScreen, MissingScreen } from "../../components/transactions";
import { useTransaction } from "../../hooks/transactions";

export default function TransactionRoute() {
  const row = useTransaction();
  return row ? <DetailScreen row={row} /> : <MissingScreen />;
}
