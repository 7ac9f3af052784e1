import { Screen } from "../components/ui";

export default function WelcomeRoute() {
  return <Screen title="Welcome" />;
}
