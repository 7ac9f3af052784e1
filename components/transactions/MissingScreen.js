import { router } from "expo-router";
import { useWholeHistory } from "../../hooks/store";
import { EmptyView, Screen } from "../ui";

const TO_THE_LIST = [{ title: "Go to Activities", onPress: () => router.dismissTo("/activities") }];

/** In place of a transaction that is not in the book. An old one may yet arrive. */
export function MissingScreen() {
  useWholeHistory();
  return (
    <Screen back="/activities">
      <EmptyView
        icon="search"
        title="This transaction is not here"
        message="It may have been deleted, or its import undone."
        actions={TO_THE_LIST}
      />
    </Screen>
  );
}
