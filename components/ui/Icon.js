import { memo } from "react";
import { useColors } from "../../context/theme";
import { RADIUS, SIZE, softFill } from "../../src/design";
import { Box, Glyph } from "./elements";
import { ICONS } from "./icons";

/** Decoration: `name` is a key of ICONS, and `tone` a colour's name. */
export const Icon = memo(function Icon({ name, tone = "text", size = SIZE.icon }) {
  return (
    <Glyph
      aria-hidden
      shapes={ICONS[name]}
      viewBox="0 0 24 24"
      width={size}
      height={size}
      stroke={useColors()[tone]}
      strokeWidth={1.8}
    />
  );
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
    <Box style={disc}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </Box>
  );
}
