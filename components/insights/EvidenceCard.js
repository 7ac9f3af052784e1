import { DAYS_NEEDED } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { Card, Column, ProgressBar, Section, Text } from "../ui";

/**
 * The frame of every insight. While `daysNeeded` is above zero it shows the wait and the `promise` of
 * what will come, in place of its subtitle, action and children.
 */
export function EvidenceCard({ title, subtitle, action, daysNeeded, promise, children }) {
  const isWaiting = daysNeeded > 0;
  return (
    <Card role="region" aria-label={title}>
      <Section title={title} {...(!isWaiting && { subtitle, action })}>
        {isWaiting ? (
          <Column gap="sm">
            <Text variant="strong">Needs {countOf(daysNeeded, "more day")}</Text>
            <ProgressBar value={1 - daysNeeded / DAYS_NEEDED} tone="muted" />
            <Text variant="small" tone="muted">
              {promise}
            </Text>
          </Column>
        ) : (
          children
        )}
      </Section>
    </Card>
  );
}
