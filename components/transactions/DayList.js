import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { themedStyles } from "../../context/theme";
import { useMoney, useToday, useWholeHistory } from "../../hooks/store";
import { useCorrection } from "../../hooks/transactions";
import { SPACE } from "../../src/design";
import { monthTitle, relativeDay } from "../../utils/dateLabels.js";
import { withDayHeadings } from "../../utils/ledger/listing.js";
import { Box, Inline, LongList, Text } from "../ui";
import { SwipeRow } from "./SwipeRow";
import { useRowProps } from "./useRowProps";

const ROWS_A_PAGE = 300;
const USUAL_HEIGHT = { day: 42, row: 70 };

const keyOf = (item) => item.id ?? item.day;
const heightOf = (item) => USUAL_HEIGHT[item.day ? "day" : "row"];

/** Transactions by day. Other props go to the LongList. */
export function DayList({ rows, categoryId, ...list }) {
  const styles = useStyles();
  const { propsOf, picker } = useRowProps({ categoryId });
  const [count, setCount] = useState(ROWS_A_PAGE);
  const items = useMemo(() => withDayHeadings(rows, count, categoryId), [rows, count, categoryId]);

  // Rows are drawn again only when their props change, so this one must not.
  const correction = useCorrection();
  const latest = useRef(correction);
  useEffect(() => void (latest.current = correction));
  const onSwipe = useCallback((row) => latest.current.toggleExcluded(row), []);

  return (
    <Box style={styles.list}>
      <LongList
        items={items}
        keyOf={keyOf}
        heightOf={heightOf}
        draw={(item) =>
          item.day ? <DayHeading {...item} /> : <SwipeRow {...propsOf(item)} onSwipe={onSwipe} />
        }
        onEndReached={() => count < rows.length && setCount(count + ROWS_A_PAGE)}
        footer={<Box style={styles.end}>{count >= rows.length && <OlderHistory />}</Box>}
        {...list}
      />
      {picker}
    </Box>
  );
}

const DayHeading = memo(function DayHeading({ day, spent }) {
  const money = useMoney();
  const today = useToday();
  return (
    <Inline spread yields style={useStyles().day}>
      <Text variant="overline" tone="muted" role="heading" aria-level={2}>
        {relativeDay(day, today)}
      </Text>
      <Text tabular variant="caption" tone="muted">
        {spent > 0 ? `${money(spent)} spent` : ""}
      </Text>
    </Inline>
  );
});

/** Shown at the list's end, where it fetches any months that the phone had no room for. */
function OlderHistory() {
  const styles = useStyles();
  const firstHeld = useWholeHistory();
  return firstHeld ? (
    <Text variant="small" tone="muted" align="center" style={styles.day}>
      Months before {monthTitle(firstHeld)} appear once they have been downloaded.
    </Text>
  ) : null;
}

const useStyles = themedStyles((colors) => ({
  list: { flex: 1 },
  end: { paddingBottom: SPACE.xl },
  day: {
    marginHorizontal: SPACE.edge,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
