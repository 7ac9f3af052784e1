/* eslint-disable react-hooks/incompatible-library -- the list is not compiled */
import { useVirtualizer } from "@tanstack/react-virtual";
import { useCallback, useEffect, useRef } from "react";

const SPARE_ITEMS = 4;
const NEAR_THE_END = 40;
const SCROLLER = { flex: 1, minHeight: 0, overflow: "hidden auto", overflowAnchor: "none" };

export function LongList({ items, keyOf, heightOf, draw, listKey, onEndReached, ...parts }) {
  const scroller = useRef(null);
  const list = useVirtualizer({
    count: items.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index) => keyOf(items[index]), [items, keyOf]),
    estimateSize: (index) => heightOf(items[index]),
    // Sizes come from the browser's observer. Asking an element would lay the page out again.
    measureElement: (element, observed, { measurementsCache }) =>
      observed?.borderBoxSize[0].blockSize || measurementsCache[element.dataset.index].size,
    initialRect: { width: window.innerWidth, height: window.innerHeight / 2 },
    overscan: SPARE_ITEMS,
    useFlushSync: false,
  });
  const shown = list.getVirtualItems();
  const isNearEnd = shown.at(-1)?.index > items.length - NEAR_THE_END;

  useEffect(() => void (list.scrollOffset > 0 && list.scrollToOffset(0)), [list, listKey]);
  useEffect(() => void (isNearEnd && onEndReached()));

  return (
    <div ref={scroller} style={SCROLLER}>
      {parts.header}
      <div className="box" style={{ height: list.getTotalSize(), paddingTop: shown[0]?.start }}>
        {shown.map(({ key, index }) => (
          <div key={key} ref={list.measureElement} data-index={index}>
            {draw(items[index])}
          </div>
        ))}
      </div>
      {items.length === 0 && parts.empty}
      {parts.footer}
    </div>
  );
}
