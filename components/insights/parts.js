import { useState } from "react";
import { StyleSheet } from "react-native";
import { themedStyles } from "../../context/theme";
import { RADIUS, SPACE } from "../../src/design";
import { TransactionRows } from "../transactions";
import { Button, Column, Row, Segmented, Text } from "../ui";

const PAGE_LENGTH = 20;
const SPENDING_KINDS = [
  { value: true, label: "Everyday" },
  { value: false, label: "All" },
];

export function Footnote({ children }) {
  return children ? (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  ) : null;
}

/** A quiet link at a card's title. */
export function CardLink(props) {
  return <Button small variant="quiet" style={layout.cardLink} {...props} />;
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

/** `[shown, button]`: a long list's first part, and a button for the next while there is one. */
export function useFirstOf(items, length = PAGE_LENGTH) {
  const [count, setCount] = useState(length);
  const left = items.length - count;
  const button = left > 0 && (
    <Button
      variant="secondary"
      title={`Show more (${left.toLocaleString("en")} left)`}
      onPress={() => setCount(count + 2 * PAGE_LENGTH)}
    />
  );
  return [items.slice(0, count), button];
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
