import { AccountGate, ImportHelp } from "../../../components/accounts";

export default function ImportRoute() {
  return <AccountGate screen={ImportHelp} />;
}
