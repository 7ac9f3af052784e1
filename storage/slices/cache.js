// What the server has confirmed. A plain reducer: Immer would walk and freeze every record.
import { createAction } from "@reduxjs/toolkit";
import { applyWrites, EMPTY_BOOK, removing, shelvesOf } from "../../utils/records/book.js";

export const recentShelvesRead = createAction("cache/recentShelvesRead");
export const olderShelvesRead = createAction("cache/olderShelvesRead");
export const pageReceived = createAction("cache/pageReceived");
export const historyReceived = createAction("cache/historyReceived");

const EMPTY_CACHE = {
  book: EMPTY_BOOK,
  cursor: null,
  /** Whether a first sync has run to its end. */
  caughtUp: false,
  /** Transactions before this month did not fit on the phone, and are not in the book. */
  missingBefore: null,
};

function withShelves(book, shelves) {
  const merged = Object.keys(shelves).map((type) => [
    type,
    { ...shelvesOf(book, type), ...shelves[type] },
  ]);
  return { ...book, ...Object.fromEntries(merged) };
}

// A month that is missing stays wholly missing, or its totals would be wrong.
function outsideMissingMonths(writes, missingBefore) {
  if (!missingBefore) return writes;
  const isMissing = ({ type, record }) => type === "transactions" && record?.date < missingBefore;
  return writes.map((write) => (isMissing(write) ? removing(write.type, write) : write));
}

function withPage(state, { writes, cursor, more, restarted }) {
  const { book, caughtUp, missingBefore } = restarted ? EMPTY_CACHE : state;
  if (writes.length === 0 && cursor === state.cursor && caughtUp) return state;
  return {
    book: applyWrites(book, outsideMissingMonths(writes, missingBefore)),
    cursor,
    caughtUp: caughtUp || !more,
    missingBefore,
  };
}

export function cacheReducer(state = EMPTY_CACHE, { type, payload }) {
  switch (type) {
    case recentShelvesRead.type:
      return { ...state, ...payload };
    case olderShelvesRead.type:
      return {
        ...state,
        book: withShelves(state.book, payload.book),
        cursor: payload.intact ? state.cursor : null,
      };
    case pageReceived.type:
      return withPage(state, payload);
    case historyReceived.type:
      return { ...state, book: applyWrites(state.book, payload), missingBefore: null };
    default:
      return state;
  }
}
