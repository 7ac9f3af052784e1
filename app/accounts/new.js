import { NewAccountForm } from "../../components/accounts";
import { Screen } from "../../components/ui";

export default function NewAccountRoute() {
  return (
    <Screen title="Link an account" subtitle="Any bank, and no bank password" back="/accounts">
      <NewAccountForm />
    </Screen>
  );
}
