import { GoalsScreen } from "../../components/goals";

export default function GoalsRoute() {
  return <GoalsScreen />;
}
