import { useState } from "react";
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../../src/design";
import { Button } from "../Button";
import { Arrival } from "../elements";
import { Column, SCROLLER_TAB_INDEX } from "../layout";
import { Text } from "../Text";
import { roomNow } from "../useRoom";
import { useDialogFocus } from "./useDialogFocus";

export function ConfirmDialog({
  title,
  message,
  confirmTitle = "Confirm",
  cancelTitle = "Cancel",
  destructive,
  answer,
}) {
  const styles = useStyles();
  const [given, setGiven] = useState(null);
  useDialogFocus();
  // iOS can neither close the sheet below nor show another modal until this one has gone.
  const give = Platform.OS === "ios" ? setGiven : answer;
  const cancel = () => give(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={given === null}
      aria-label={title}
      onRequestClose={cancel}
      onDismiss={() => answer(given)}
    >
      <View style={styles.scrim}>
        <Arrival style={styles.dialog}>
          <ScrollView
            tabIndex={roomNow().hasLargeText ? SCROLLER_TAB_INDEX : undefined}
            contentContainerStyle={styles.words}
          >
            <Text variant="heading">{title}</Text>
            {message ? <Text tone="muted">{message}</Text> : null}
          </ScrollView>
          <Column gap="sm" style={styles.answers}>
            <Button title={cancelTitle} variant="secondary" onPress={cancel} />
            <Button
              title={confirmTitle}
              variant={destructive ? "destructive" : "primary"}
              onPress={() => give(true)}
            />
          </Column>
        </Arrival>
        <Pressable aria-hidden tabIndex={-1} onPress={cancel} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    zIndex: 1,
    width: "100%",
    maxWidth: SIZE.dialog,
    maxHeight: "90%",
    gap: SPACE.edge,
    padding: SPACE.edge,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  words: { gap: SPACE.sm },
  // Cancel comes first, so it takes the focus, and is drawn last.
  answers: { flexDirection: "column-reverse" },
}));
