import { AccountList } from "../../components/accounts";
import { Screen } from "../../components/ui";

export default function AccountsRoute() {
  return (
    <Screen title="Accounts" subtitle="Where your transactions come from" back="/profile">
      <AccountList />
    </Screen>
  );
}
