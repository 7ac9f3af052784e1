import { AccountGate, AccountDetail } from "../../../components/accounts";

export default function AccountRoute() {
  return <AccountGate screen={AccountDetail} />;
}
