import { Screen } from "../components/ui";

export default function OnboardingRoute() {
  return <Screen title="Onboarding" />;
}
