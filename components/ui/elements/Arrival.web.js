import { domProps } from "./dom";

export function Arrival(props) {
  return <div {...domProps("box rising", props)} />;
}
