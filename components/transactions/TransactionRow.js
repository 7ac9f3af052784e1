import { router } from "expo-router";
import { memo } from "react";
import { themedStyles } from "../../context/theme";
import { SPACE } from "../../src/design";
import { countsAs } from "../../utils/ledger/counting.js";
import { Box, Chip, IconDisc, iconOfCategory, roomNow, Text, Touchable } from "../ui";
import { statusOf } from "./labels";

export function openTransaction(row) {
  router.push(`/transaction/${row.id}`);
}

export function lookOf(row, category) {
  if (row.transfer) return { name: "Transfer", icon: "transfer" };
  if (row.splits.length > 0) return { name: "Split", icon: "split" };
  return { name: category?.name ?? "Other", icon: iconOfCategory(category) };
}

export function amountTone(row) {
  if (!countsAs(row)) return "muted";
  return row.amount > 0 && row.type !== "saving" ? "good" : "text";
}

/** Takes its texts ready made, so that an edit draws only its own row again. */
export const TransactionRow = memo(function TransactionRow({
  row,
  category,
  amount,
  detail,
  onFix,
}) {
  const styles = useStyles();
  const { name, icon } = lookOf(row, category);
  const { hasLargeText } = roomNow();
  return (
    <Box style={styles.place}>
      <Touchable onPress={() => openTransaction(row)} style={styles.row}>
        {!hasLargeText && <IconDisc name={icon} />}
        <Box style={styles.words}>
          <Box style={hasLargeText ? styles.lines : styles.line}>
            <Text variant="strong" lines={1} style={!hasLargeText && styles.merchant}>
              {row.merchant}
            </Text>
            <Text variant="amount" tone={amountTone(row)} style={row.excluded && styles.struck}>
              {amount}
            </Text>
          </Box>
          <Text
            variant="small"
            tone="muted"
            lines={1}
            style={hasLargeText ? styles.shortDetail : styles.detail}
          >
            {[statusOf(row), detail].filter(Boolean).join(" · ")}
          </Text>
        </Box>
      </Touchable>
      <Chip
        small
        title={name}
        label={`${name}, change category of ${row.merchant}`}
        onPress={() => (icon === "split" ? openTransaction(row) : onFix(row))}
        style={[styles.chip, hasLargeText && styles.wideChip]}
      />
    </Box>
  );
});

const CHIP_ROOM = "42%";

const useStyles = themedStyles(() => ({
  place: { position: "relative" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingVertical: SPACE.md },
  words: { flex: 1, minWidth: 0, gap: SPACE.xs + SPACE.xxs },
  line: { flexDirection: "row", gap: SPACE.md },
  lines: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  merchant: { flex: 1 },
  detail: { marginRight: CHIP_ROOM },
  shortDetail: { marginRight: "58%" },
  wideChip: { bottom: SPACE.xxs, maxWidth: "56%" },
  struck: { textDecorationLine: "line-through" },
  chip: { position: "absolute", right: 0, bottom: 0, maxWidth: "36%" },
}));
