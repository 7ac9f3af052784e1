import Svg, { Path } from "react-native-svg";
import { useColors } from "../../context/theme";
import { MARK } from "../../src/design";

export function BrandMark({ size = 64 }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="15 15 70 70">
      <Path d={MARK.spent} fill={colors.text} />
      <Path d={MARK.saved} fill={colors.good} />
    </Svg>
  );
}
