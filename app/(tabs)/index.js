import { Screen } from "../../components/ui";

export default function TodayRoute() {
  return <Screen title="Today" />;
}
