// What the kit is made of. Each has a twin for the browser that is one plain element, since
// react-native-web's views carry hooks and a paint layer each, and take twice as long to show.
export { Arrival } from "./Arrival";
export { Box } from "./Box";
export { ButtonTarget } from "./ButtonTarget";
export { Fill } from "./Fill";
export { GestureRoot } from "./GestureRoot";
export { Glyph } from "./Glyph";
export { LongList } from "./LongList";
export { Swipeable } from "./Swipeable";
export { Target } from "./Target";
export { Words } from "./Words";
