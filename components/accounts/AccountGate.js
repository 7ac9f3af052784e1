import { router, useLocalSearchParams } from "expo-router";
import { useAccount } from "../../hooks/accounts";
import { EmptyView, Screen } from "../ui";

/** Draws `screen` for the route's account, or says that there is none. */
export function AccountGate({ screen: Content }) {
  const view = useAccount(useLocalSearchParams().id);
  if (view.account) return <Content {...view} />;
  return (
    <Screen back="/accounts">
      <EmptyView
        icon="bank"
        title="This account is gone"
        message="It was deleted, here or on another phone."
        actions={[{ title: "See your accounts", onPress: () => router.replace("/accounts") }]}
      />
    </Screen>
  );
}
