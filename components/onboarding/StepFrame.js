import { SPACE } from "../../src/design";
import { Column, Inline, ProgressBar, Screen, Text } from "../ui";

const STEPS = [1, 2, 3];

export function StepFrame({ step, title, subtitle, children, ...screen }) {
  return (
    <Screen {...screen}>
      <Column gap="sm">
        <Inline gap="xs">
          {STEPS.map((number) => (
            <Column key={number} style={{ flex: 1 }}>
              <ProgressBar value={Number(number <= step)} height={SPACE.xs} />
            </Column>
          ))}
        </Inline>
        <Text variant="label" tone="muted">{`Step ${step} of ${STEPS.length}`}</Text>
      </Column>
      <Column gap="xs">
        <Text variant="title">{title}</Text>
        <Text tone="muted">{subtitle}</Text>
      </Column>
      {children}
    </Screen>
  );
}
