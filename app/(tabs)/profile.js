import { AccountRows } from "../../components/accounts";
import { NudgeRows, SleepRows } from "../../components/habits";
import { AppearanceChoice, BudgetRows, DataRows, MemberRows } from "../../components/profile";
import { AfterFirstPaint, Panes, Screen } from "../../components/ui";
import { useProfile } from "../../hooks/store";

export default function ProfileRoute() {
  return (
    <Screen title="Profile" subtitle={useProfile().name || "Accounts, settings and privacy"}>
      <Panes
        side={
          <AfterFirstPaint>
            <NudgeRows />
            <MemberRows />
            <AppearanceChoice />
            <DataRows />
          </AfterFirstPaint>
        }
      >
        <AccountRows />
        <BudgetRows />
        <SleepRows />
      </Panes>
    </Screen>
  );
}
