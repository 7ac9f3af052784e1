import { StyleSheet } from "react-native";
import { DISABLED_OPACITY } from "../../src/design";
import { Target } from "./elements";
import { hapticTick } from "./haptics";

/** Anything that can be tapped. Without a `label`, a screen reader reads the text inside. */
export function Touchable({
  as: Element = Target,
  label,
  role = "button",
  haptic,
  disabled,
  onPress,
  style,
  ...props
}) {
  function press(event) {
    if (haptic) hapticTick();
    onPress(event);
  }

  return (
    <Element
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={[style, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } });
