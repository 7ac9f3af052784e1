import { AppearanceChoice, BudgetRows, DataRows, MemberRows } from "../../components/profile";
import { SyncBanner } from "../../components/sync";
import { Screen } from "../../components/ui";
import { useProfile } from "../../hooks/store";

export default function ProfileTab() {
  return (
    <Screen title="Profile" subtitle={useProfile().name || "Accounts, settings and privacy"}>
      <SyncBanner />
      <BudgetRows />
      <MemberRows />
      <AppearanceChoice />
      <DataRows />
    </Screen>
  );
}
