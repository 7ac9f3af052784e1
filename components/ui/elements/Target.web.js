import { domProps } from "./dom";

/** `ringsChild` puts the focus ring around what is drawn, where the target is larger than that. */
export function Target({ onPress, ringsChild, ...props }) {
  const classes = ringsChild ? "box target rings-child" : "box target";
  // Without a tabIndex, a closing Modal takes the button that opened it out of the Tab order.
  return <button type="button" tabIndex={0} onClick={onPress} {...domProps(classes, props)} />;
}
