import { useLocalSearchParams } from "expo-router";
import { GoalScreen } from "../../components/goals";

export default function GoalRoute() {
  return <GoalScreen id={useLocalSearchParams().id} />;
}
