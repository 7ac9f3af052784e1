import { Screen } from "../../components/ui";

export default function InsightsRoute() {
  return <Screen title="Insights" />;
}
