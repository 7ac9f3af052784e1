import SpinnerOverlay from "react-native-loading-spinner-overlay";
import { themedStyles, useColors } from "../../../context/theme";
import { RADIUS, SPACE } from "../../../src/design";
import { Spinner } from "../Button";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { Box } from "../elements";

/** Blocks the screen during work that cannot be left. `progress`, from 0 to 1, adds a bar. */
export function BusyOverlay({ visible, message, progress, children }) {
  const styles = useStyles();
  const { scrim } = useColors();
  if (!visible) return null;
  return (
    <SpinnerOverlay visible spinnerKey="busy" overlayColor={scrim}>
      <Box style={styles.centre}>
        <Box role="status" style={styles.card}>
          <Spinner tone="text" size="large" />
          <Text variant="strong" align="center">
            {message}
          </Text>
          {typeof progress === "number" && <ProgressBar label={message} value={progress} />}
          {children}
        </Box>
      </Box>
    </SpinnerOverlay>
  );
}

const useStyles = themedStyles((colors) => ({
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: {
    width: 280,
    gap: SPACE.lg,
    padding: SPACE.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
