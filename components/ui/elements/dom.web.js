import { StyleSheet } from "react-native";
import { MOTION, RADIUS, SPACE } from "../../../src/design";

// The defaults of React Native's views. `:where` lets any style given to an element win over them.
const BASE_RULES = `
  :where(.box, .words) { box-sizing: border-box; margin: 0; padding: 0; border: 0 solid; }
  :where(.box) {
    display: flex; flex-direction: column; flex-shrink: 0; align-content: flex-start;
    align-items: stretch; min-width: 0; min-height: 0; background: none; text-align: start;
  }
  :where(.words) {
    font-weight: normal; white-space: pre-wrap; overflow-wrap: break-word; unicode-bidi: plaintext;
  }
  :where(.glyph) { flex-shrink: 0; fill: none; stroke-linecap: round; stroke-linejoin: round; }
  :where(.target) { cursor: pointer; user-select: none; border-radius: ${RADIUS.small / 2}px; }
  :where(:focus-visible, input:focus-within) {
    outline: 2px solid CanvasText; outline-offset: 2px; scroll-margin: ${SPACE.sm}px;
  }
  :where(.target:focus-visible) { outline-offset: 4px; }
  :where(div:focus-visible) { outline-offset: -2px; }
  .rings-child:focus-visible { outline: none; }
  .rings-child:focus-visible > div { outline: 2px solid CanvasText; outline-offset: 1px; }
  .target:disabled { cursor: default; }
  .target:active:enabled { opacity: ${MOTION.pressedOpacity}; }
  @media (prefers-reduced-motion: no-preference) {
    .target:active:enabled { scale: ${MOTION.pressedScale}; }
    .fill { transition: width ${MOTION.standard}ms; }
    .rising { animation: rise ${MOTION.quick}ms ease-out; }
  }
  @keyframes rise { from { translate: 0 ${MOTION.rise}px; } }
`;

document.head.append(Object.assign(document.createElement("style"), { textContent: BASE_RULES }));

/** React Native's props as a DOM element's, on top of the classes named in `base`. */
export function domProps(base, { style, testID, accessible, ...props }) {
  const [className, inline] = StyleSheet(style);
  props.className = className ? `${base} ${className}` : base;
  if (inline) props.style = inline;
  if (testID) props["data-testid"] = testID;
  return props;
}
