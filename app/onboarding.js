import { ConnectStep, IncomeStep, SavingsStep } from "../components/onboarding";
import { useOnboarding } from "../hooks/member";

const STEPS = [IncomeStep, SavingsStep, ConnectStep];

export default function OnboardingRoute() {
  const onboarding = useOnboarding();
  const Step = STEPS[onboarding.step - 1];
  return <Step {...onboarding} />;
}
