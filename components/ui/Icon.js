import { memo } from "react";
import { View } from "react-native";
import { useColors } from "../../context/theme";
import { RADIUS, SIZE, softFill } from "../../src/design";
import { ICONS } from "./icons";

/** Decoration: `name` is a key of ICONS, and `tone` a colour's name. */
export const Icon = memo(function Icon({ name, tone = "text", size = SIZE.icon }) {
  const Glyph = ICONS[name];
  return <Glyph aria-hidden color={useColors()[tone]} size={size} strokeWidth={1.8} />;
});

/** An icon on a soft disc, to lead a row or an empty state. */
export function IconDisc({ name, tone, size = 40 }) {
  const disc = {
    width: size,
    height: size,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: softFill(useColors(), tone),
  };
  return (
    <View style={disc}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  );
}
