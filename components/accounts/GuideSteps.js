import { setStringAsync } from "expo-clipboard";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { RADIUS, SPACE } from "../../src/design";
import { Card, Column, Inline, RoundButton, Text, useToast } from "../ui";

function CopyBox({ name, text }) {
  const styles = useStyles();
  const toast = useToast();

  async function copy() {
    const isCopied = await setStringAsync(text).catch(() => false);
    toast(isCopied ? `${name} copied` : "It could not be copied. Select the text instead.");
  }

  return (
    <Inline style={styles.box}>
      <Column gap="none" grow>
        <Text variant="caption" tone="muted">
          {name}
        </Text>
        <Text selectable variant="label">
          {text}
        </Text>
      </Column>
      <RoundButton icon="copy" label={`Copy ${name.toLowerCase()}`} onPress={copy} />
    </Inline>
  );
}

/** Numbered steps, each `{ text, copies? }`. A copy is `{ name, text }`, and is left out without text. */
export function GuideSteps({ steps }) {
  const styles = useStyles();
  return (
    <Card gap="lg">
      {steps.map(({ text, copies = [] }, index) => (
        <Inline key={text} gap="md" align="flex-start">
          <View style={styles.number}>
            <Text variant="label">{index + 1}</Text>
          </View>
          <Column gap="sm" grow>
            <Text>{text}</Text>
            {copies.map((copy) => copy.text && <CopyBox key={copy.name} {...copy} />)}
          </Column>
        </Inline>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  number: {
    minWidth: SPACE.xl,
    minHeight: SPACE.xl,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inset,
  },
  box: {
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
