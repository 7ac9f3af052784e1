/** Distances in points. A pull begins past `start`, and counts when let go past `trigger`. */
export const SWIPE = { start: 16, trigger: 88, furthest: 132 };

export function offsetOf(travel) {
  return Math.min(Math.max(travel, -SWIPE.furthest), 0);
}
