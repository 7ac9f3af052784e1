import { AccountGate, FeedSetup } from "../../../components/accounts";

export default function FeedRoute() {
  return <AccountGate screen={FeedSetup} />;
}
