import { router } from "expo-router";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { useContext } from "react";
import { KeyboardAvoidingView, Platform, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/theme";
import { CAPPED, SIZE, SPACE } from "../../src/design";
import { Box } from "./elements";
import { AfterFirstPaint } from "./AfterFirstPaint";
import { RoundButton } from "./Button";
import { Column, Inline, SCROLLER_TAB_INDEX } from "./layout";
import { OverlayOutlet } from "./overlays/Overlays";
import { ToastFloor } from "./overlays/ToastFloor";
import { Text } from "./Text";

/** Goes back, or to `parent` when the screen was opened by a link and has nothing behind it. */
export function leaveScreen(parent = "/") {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}

function Heading({ title, subtitle, action }) {
  if (!title) return null;
  return (
    <Inline yields>
      <Column gap="xxs" grow>
        <Text variant="title">{title}</Text>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Column>
      {action}
    </Inline>
  );
}

function TopBar({ back, modal, action, cap }) {
  return (
    <Inline spread style={[useStyles().bar, cap]}>
      <RoundButton
        icon={modal ? "close" : "back"}
        label={modal ? "Close" : "Back"}
        onPress={() => (typeof back === "function" ? back() : leaveScreen(back))}
      />
      <Inline>{action}</Inline>
    </Inline>
  );
}

/**
 * Every screen's frame. Children are spaced evenly and kept clear of the system's bars and keyboard.
 *
 * - `back`: on a pushed screen, its parent's route (or a function to call). `modal` shows a cross.
 * - `action`: buttons at the top right. `footer`: buttons that stay at the bottom.
 * - `wide`: takes a tablet's whole width, for `Panes`. A tab always does, and the rest keep to a column.
 * - `scroll={false}`: for a screen that brings its own list. Its children then reach the edges.
 */
export function Screen({
  title,
  subtitle,
  back,
  modal,
  action,
  footer,
  wide,
  scroll = true,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isCard = modal && Platform.OS === "ios";
  const hasBar = Boolean(back || modal);
  const clearance = {
    paddingTop: isCard ? SPACE.sm : insets.top,
    paddingBottom: isInTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const heading = <Heading title={title} subtitle={subtitle} action={!hasBar && action} />;
  const cap = !wide && !isInTabs && styles.column;
  const top = [styles.top, cap, hasBar && styles.underBar];

  return (
    <Box role="main" style={[styles.page, clearance]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isCard ? insets.top + SPACE.md : 0}
        style={styles.fill}
      >
        {hasBar && <TopBar back={back} modal={modal} action={action} cap={cap} />}
        {scroll ? (
          <ScrollView
            tabIndex={SCROLLER_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}
          >
            <Box style={[top, styles.content]}>
              {heading}
              <AfterFirstPaint>{children}</AfterFirstPaint>
            </Box>
          </ScrollView>
        ) : (
          <Box style={[styles.fill, CAPPED, cap]}>
            <Box style={[top, styles.fixedHeading]}>{heading}</Box>
            <AfterFirstPaint>{children}</AfterFirstPaint>
          </Box>
        )}
        {footer ? (
          <ToastFloor style={[styles.footer, cap]}>
            <AfterFirstPaint>{footer}</AfterFirstPaint>
          </ToastFloor>
        ) : null}
      </KeyboardAvoidingView>
      {isCard && <OverlayOutlet withToasts />}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: {
    ...CAPPED,
    minHeight: SIZE.row,
    paddingTop: SPACE.sm,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.edge,
  },
  top: { ...CAPPED, paddingHorizontal: SPACE.edge, paddingTop: SPACE.edge },
  column: { maxWidth: SIZE.column },
  underBar: { paddingTop: 0 },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.edge, paddingBottom: SPACE.xxl },
  fixedHeading: { paddingBottom: SPACE.md },
  footer: { ...CAPPED, gap: SPACE.sm, paddingHorizontal: SPACE.edge, paddingVertical: SPACE.md },
}));
