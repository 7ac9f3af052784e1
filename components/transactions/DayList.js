import { FlashList } from "@shopify/flash-list";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { useMoney, useToday, useWholeHistory } from "../../hooks/store";
import { useCorrection } from "../../hooks/transactions";
import { SPACE } from "../../src/design";
import { monthTitle, relativeDay } from "../../utils/dateLabels.js";
import { withDayHeadings } from "../../utils/ledger/listing.js";
import { AfterFirstPaint, Inline, Text } from "../ui";
import { SwipeRow } from "./SwipeRow";
import { useRowProps } from "./useRowProps";

const ROWS_A_PAGE = 300;
// The list lays the page out again after each batch of its first rows.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 10 };
// New rows at the top should come into view, not push in above it.
const FROM_THE_TOP = { disabled: true };

/** Transactions by day. A new `listKey` scrolls back to the top; other props go to the list. */
export function DayList({ rows, categoryId, listKey, ...list }) {
  const styles = useStyles();
  const { propsOf, picker } = useRowProps({ categoryId });
  const [count, setCount] = useState(ROWS_A_PAGE);
  const items = useMemo(() => withDayHeadings(rows, count, categoryId), [rows, count, categoryId]);

  const scroller = useRef(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);

  // Rows are drawn again only when their props change, so this one must not.
  const correction = useCorrection();
  const latest = useRef(correction);
  useEffect(() => void (latest.current = correction));
  const onSwipe = useCallback((row) => latest.current.toggleExcluded(row), []);

  return (
    <View style={styles.list}>
      <AfterFirstPaint>
        <FlashList
          ref={scroller}
          data={items}
          keyExtractor={(item) => item.id ?? item.day}
          getItemType={(item) => (item.day ? "day" : "row")}
          renderItem={({ item }) =>
            item.day ? <DayHeading {...item} /> : <SwipeRow {...propsOf(item)} onSwipe={onSwipe} />
          }
          onEndReached={() => count < rows.length && setCount(count + ROWS_A_PAGE)}
          overrideProps={A_SCREENFUL_AT_ONCE}
          onEndReachedThreshold={3}
          maintainVisibleContentPosition={FROM_THE_TOP}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          ListFooterComponent={count >= rows.length ? OlderHistory : null}
          {...list}
        />
      </AfterFirstPaint>
      {picker}
    </View>
  );
}

function DayHeading({ day, spent }) {
  const money = useMoney();
  const today = useToday();
  return (
    <Inline spread style={useStyles().day}>
      <Text variant="overline" tone="muted" role="heading" aria-level={2}>
        {relativeDay(day, today)}
      </Text>
      <Text tabular variant="caption" tone="muted">
        {spent > 0 ? `${money(spent)} spent` : ""}
      </Text>
    </Inline>
  );
}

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
  content: { paddingBottom: SPACE.xl },
  day: {
    marginHorizontal: SPACE.edge,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
}));
