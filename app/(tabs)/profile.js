import { AccountRows } from "../../components/accounts";
import { NudgeRows, SleepRows } from "../../components/habits";
import { AppearanceChoice, BudgetRows, DataRows, MemberRows } from "../../components/profile";
import { AfterFirstPaint, Screen } from "../../components/ui";
import { useProfile } from "../../hooks/store";

export default function ProfileRoute() {
  return (
    <Screen title="Profile" subtitle={useProfile().name || "Accounts, settings and privacy"}>
      <AccountRows />
      <BudgetRows />
      <SleepRows />
      <AfterFirstPaint>
        <NudgeRows />
        <MemberRows />
        <AppearanceChoice />
        <DataRows />
      </AfterFirstPaint>
    </Screen>
  );
}
