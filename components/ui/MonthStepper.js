import { shiftMonth } from "../../utils/calendar.js";
import { monthTitle } from "../../utils/dateLabels.js";
import { RoundButton } from "./Button";
import { Inline } from "./layout";
import { Text } from "./Text";
import { roomNow } from "./useRoom";

/** Steps through months, from the optional `first` to the optional `last`. */
export function MonthStepper({ month, first, last, onChange }) {
  return (
    <Inline spread>
      <RoundButton
        icon="back"
        label="Previous month"
        variant="secondary"
        disabled={Boolean(first) && month <= first}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text variant="strong" align="center" aria-live="polite" style={{ flex: 1 }}>
        {monthTitle(month, { short: roomNow().isZoomed })}
      </Text>
      <RoundButton
        icon="next"
        label="Next month"
        variant="secondary"
        disabled={Boolean(last) && month >= last}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Inline>
  );
}
