import { domProps } from "./dom";

export function Target({ onPress, ...props }) {
  return <button type="button" onClick={onPress} {...domProps("box target", props)} />;
}
