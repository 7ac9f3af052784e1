import { StyleSheet } from "react-native";
import { KINDS } from "../../constants/categories.js";
import { useMoney } from "../../hooks/store";
import { SPACE } from "../../src/design";
import { countOf } from "../../utils/wording.js";
import { Card, Text } from "../ui";
import { TOTAL_LABELS } from "./labels";

/** Writes "12 transactions · $340.00 spent", leaving out the kind that is shown `apart`. */
export function useTotalsLine() {
  const money = useMoney();
  return (rows, totals, apart) =>
    [
      countOf(rows.length, "transaction"),
      ...KINDS.filter((kind) => kind !== apart && totals[kind] !== 0).map(
        (kind) => `${money(totals[kind])} ${TOTAL_LABELS[kind].toLowerCase()}`,
      ),
    ].join(" · ");
}

/** The figure that a drill-down explains. */
export function TotalCard({ rows, totals, kind }) {
  const money = useMoney();
  const totalsLine = useTotalsLine();
  return (
    <Card gap="xxs" style={styles.card}>
      <Text variant="label" tone="muted">
        {TOTAL_LABELS[kind]}
      </Text>
      <Text variant="metric" testID="list-total">
        {money(totals[kind])}
      </Text>
      <Text variant="small" tone="muted">
        {totalsLine(rows, totals, kind)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.edge, marginBottom: SPACE.sm },
});
