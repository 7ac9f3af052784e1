import { StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { RADIUS, SPACE } from "../../src/design";
import { TransactionRows } from "../transactions";
import { Button, Column, roomNow, Row, Segmented, Text, useFirstOf } from "../ui";

const SPENDING_KINDS = [
  { value: true, label: "Everyday" },
  { value: false, label: "All" },
];

/** A quiet link at a card's title. */
export function CardLink(props) {
  return (
    <Button small variant="quiet" style={!roomNow().hasLargeText && layout.cardLink} {...props} />
  );
}

/** What a chart's selected bar stands for, and the way to its rows. */
export function Readout(props) {
  return <Row valueTone="text" style={useStyles().readout} {...props} />;
}

/** The figure that a page breaks down. */
export function Headline({ amount, notes }) {
  return (
    <Column gap="xxs">
      <Text variant="metric" testID="headline">
        {amount}
      </Text>
      {notes.filter(Boolean).map((note) => (
        <Text key={note} tone="muted">
          {note}
        </Text>
      ))}
    </Column>
  );
}

export function EverydaySwitch(props) {
  return <Segmented label="Which spending" options={SPENDING_KINDS} {...props} />;
}

export function RowsBehind({ title, rows, categoryId }) {
  const [shown, more] = useFirstOf(rows);
  if (rows.length === 0) return null;
  return (
    <Column gap="xs">
      {title ? <Text variant="heading">{title}</Text> : null}
      <TransactionRows rows={shown} categoryId={categoryId} />
      {more}
    </Column>
  );
}

const layout = StyleSheet.create({ cardLink: { marginRight: -SPACE.sm, marginTop: -SPACE.md } });

const useStyles = themedStyles((colors) => ({
  readout: {
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.inset,
  },
}));
