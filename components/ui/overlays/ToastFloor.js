import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { useRaiseToasts } from "./Overlays";

/** Controls at the bottom of a screen, which a toast stays above while that screen is shown. */
export function ToastFloor(props) {
  const [height, setHeight] = useState(0);
  const raiseToasts = useRaiseToasts();
  const isShown = useIsFocused();
  useEffect(() => (isShown ? raiseToasts(height) : undefined), [isShown, height, raiseToasts]);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}
