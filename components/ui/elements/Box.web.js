import { domProps } from "./dom";

export function Box(props) {
  return <div {...domProps("box", props)} />;
}
