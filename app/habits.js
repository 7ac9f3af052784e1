import { HabitsScreen } from "../components/habits";

export default function HabitsRoute() {
  return <HabitsScreen />;
}
