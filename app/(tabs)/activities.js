import { Screen } from "../../components/ui";

export default function ActivitiesRoute() {
  return <Screen title="Activities" />;
}
