import { router } from "expo-router";
import { EmptyView, Screen } from "../components/ui";

export default function NotFoundRoute() {
  return (
    <Screen back="/" title="Page not found">
      <EmptyView
        icon="search"
        title="This link leads nowhere"
        message="It may be old, or mistyped."
        actions={[{ title: "Go to Today", onPress: () => router.replace("/") }]}
      />
    </Screen>
  );
}
