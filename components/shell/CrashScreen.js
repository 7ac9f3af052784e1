import { SplashScreen } from "expo-router";
import { useEffect } from "react";
import { Column, EmptyView, KitProvider, Screen } from "../ui";

const CENTRED = { justifyContent: "center" };

/** Stands in for the app when it cannot be drawn, or when another tab has taken it over. */
export function CrashScreen({ error, retry }) {
  useEffect(() => void SplashScreen.hideAsync(), []);
  const wording = error.displaced
    ? { icon: "copy", title: "Open in another tab", message: error.message }
    : {
        icon: "warning",
        title: "Something went wrong",
        message: `Nothing you saved has been lost. ${error.message}`,
      };
  return (
    <KitProvider>
      <Screen>
        <Column grow style={CENTRED}>
          <EmptyView
            {...wording}
            actions={[{ title: error.displaced ? "Use it here" : "Try again", onPress: retry }]}
          />
        </Column>
      </Screen>
    </KitProvider>
  );
}
