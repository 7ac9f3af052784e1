import { StyleSheet } from "react-native";
import { domProps } from "./dom";

export function Words({ numberOfLines, maxFontSizeMultiplier, selectable, style, ...props }) {
  const Tag = props.role === "heading" ? `h${props["aria-level"]}` : "span";
  const cut = numberOfLines > 1 ? [styles.lines, { WebkitLineClamp: numberOfLines }] : styles.line;
  props.style = numberOfLines ? [cut, style] : style;
  return <Tag {...domProps("words", props)} />;
}

const styles = StyleSheet.create({
  line: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" },
  lines: {
    maxWidth: "100%",
    overflow: "clip",
    display: "-webkit-box",
    WebkitBoxOrient: "vertical",
  },
});
