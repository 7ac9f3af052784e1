import { ImpulseScreen } from "../components/habits";

export default function ImpulseRoute() {
  return <ImpulseScreen />;
}
