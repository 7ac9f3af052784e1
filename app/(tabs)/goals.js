import { Screen } from "../../components/ui";

export default function GoalsRoute() {
  return <Screen title="Goals" />;
}
