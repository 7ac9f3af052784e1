import { Screen } from "../../components/ui";

export default function ProfileRoute() {
  return <Screen title="Profile" />;
}
