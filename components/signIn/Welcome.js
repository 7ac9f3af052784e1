import { SPACE } from "../../src/design";
import { BrandMark, Column, Icon, Inline, Text } from "../ui";

const PROMISES = [
  ["savings", "Pick the share of income to save"],
  ["refresh", "The budget follows your real spending"],
  ["lock", "Encrypted, works offline, never sold"],
];

const CENTRED = { flexGrow: 1, justifyContent: "center", paddingVertical: SPACE.xl };

export function Welcome() {
  return (
    <Column gap="xl" style={CENTRED}>
      <BrandMark />
      <Column gap="sm">
        <Text variant="metric" role="heading" aria-level={1}>
          End this month differently.
        </Text>
        <Text tone="muted">One number tells you what is safe to spend today.</Text>
      </Column>
      <Column>
        {PROMISES.map(([icon, promise]) => (
          <Inline key={icon} gap="md">
            <Icon name={icon} tone="good" />
            <Column grow>
              <Text>{promise}</Text>
            </Column>
          </Inline>
        ))}
      </Column>
    </Column>
  );
}
