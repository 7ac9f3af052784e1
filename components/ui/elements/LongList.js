import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";

// New rows at the top should come into view, not push in above it.
const FROM_THE_TOP = { disabled: true };

/**
 * Draws only those of `items` that are in view. `heightOf` is a first guess, which also tells one
 * kind of item from another. A new `listKey` scrolls back to the top.
 */
export function LongList({
  items,
  keyOf,
  heightOf,
  draw,
  listKey,
  header,
  footer,
  empty,
  ...list
}) {
  const scroller = useRef(null);
  useEffect(() => scroller.current.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  return (
    <FlashList
      ref={scroller}
      data={items}
      keyExtractor={keyOf}
      getItemType={heightOf}
      renderItem={({ item }) => draw(item)}
      onEndReachedThreshold={3}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      {...list}
    />
  );
}
