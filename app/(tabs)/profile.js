import { AccountRows } from "../../components/accounts";
import { AppearanceChoice, BudgetRows, DataRows, MemberRows } from "../../components/profile";
import { Screen } from "../../components/ui";
import { useProfile } from "../../hooks/store";

export default function ProfileTab() {
  return (
    <Screen title="Profile" subtitle={useProfile().name || "Accounts, settings and privacy"}>
      <AccountRows />
      <BudgetRows />
      <MemberRows />
      <AppearanceChoice />
      <DataRows />
    </Screen>
  );
}
