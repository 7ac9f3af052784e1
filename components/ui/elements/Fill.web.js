import { domProps } from "./dom";

export function Fill(props) {
  return <div {...domProps("box fill", props)} />;
}
