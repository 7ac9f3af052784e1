import { useEffect, useRef } from "react";
import { ScrollView } from "react-native";
import RawSheet from "react-native-raw-bottom-sheet";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../../src/design";
import { useIsPainted } from "../AfterFirstPaint";
import { RoundButton } from "../Button";
import { Inline, SCROLLER_TAB_INDEX, Titles } from "../layout";
import { Arrival, Box, GestureRoot } from "../elements";
import { OverlayOutlet } from "./Overlays";
import { useDialogFocus } from "./useDialogFocus";

/**
 * A bottom sheet as tall as its content, or most of the screen when `tall`. `onClose` is a request:
 * the sheet stays while `visible`, and its children are mounted only then. `scroll={false}` is for
 * children that bring their own list.
 */
export function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, subtitle, onClose, footer, tall, scroll = true, children }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  // The scrim answers the tap, and the sheet follows once its height is known.
  const isFilled = useIsPainted();
  useDialogFocus();

  // The library's drag handler keeps the callback from its first render.
  const latestClose = useRef(onClose);
  useEffect(() => void (latestClose.current = onClose));
  const close = () => latestClose.current();

  return (
    <RawSheet
      draggable
      closeDuration={0}
      onClose={close}
      customModalProps={{
        visible: true,
        statusBarTranslucent: true,
        navigationBarTranslucent: true,
        "aria-label": title,
        onRequestClose: close,
      }}
      customAvoidingViewProps={{ behavior: "padding" }}
      customStyles={{
        wrapper: styles.scrim,
        container: [
          styles.sheet,
          tall && styles.tall,
          !isFilled && styles.unseen,
          { paddingBottom },
        ],
        draggableIcon: styles.handle,
      }}
    >
      <GestureRoot style={styles.body}>
        <Inline style={styles.header}>
          <Titles title={title} subtitle={subtitle} />
          <RoundButton icon="close" label="Close" onPress={close} />
        </Inline>
        {isFilled && (
          <Arrival style={styles.body}>
            {scroll ? (
              <ScrollView
                tabIndex={SCROLLER_TAB_INDEX}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </Arrival>
        )}
        {footer && isFilled ? <Box style={styles.footer}>{footer}</Box> : null}
        <OverlayOutlet />
      </GestureRoot>
    </RawSheet>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    height: "auto",
    maxHeight: "90%",
    flexShrink: 1,
    maxWidth: SIZE.sheet,
    alignSelf: "center",
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.page,
  },
  unseen: { opacity: 0 },
  tall: { height: "90%" },
  handle: { marginBottom: SPACE.xs, backgroundColor: colors.outline },
  body: { flexGrow: 1, flexShrink: 1 },
  header: { paddingLeft: SPACE.edge, paddingRight: SPACE.sm, paddingBottom: SPACE.xs },
  content: { gap: SPACE.lg, paddingHorizontal: SPACE.edge, paddingVertical: SPACE.sm },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.edge, paddingTop: SPACE.md },
}));
