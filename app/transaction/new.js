import { EntryScreen } from "../../components/transactions";

export default function NewTransactionRoute() {
  return <EntryScreen />;
}
