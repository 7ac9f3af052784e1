import { useState } from "react";
import { ScrollView } from "react-native";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SPACE } from "../../../src/design";
import { Button, Column, Field, roomNow, Segmented, Text, toggleState, Touchable } from "../../ui";

const TILE_WIDTH = { usual: 124, largeText: 200 };
const SHOWN_VALUES = 2;
const SHAPES = [
  { value: "one", label: "One amount column" },
  { value: "two", label: "Out and in apart" },
];
const LABELS = {
  dateColumn: "Date",
  descriptionColumn: "Description",
  amountColumn: "Amount",
  debitColumn: "Money out",
  creditColumn: "Money in",
};
const MONEY_ANSWERS = { one: ["amountColumn"], two: ["debitColumn", "creditColumn"] };

function ColumnStrip({ label, table: { headings, rows }, value, error, onChange }) {
  const styles = useStyles();
  const width = TILE_WIDTH[roomNow().hasLargeText ? "largeText" : "usual"];
  const showChosen = (strip) =>
    strip?.scrollTo({
      x: Math.max(0, (value ?? 0) - 1) * (width + SPACE.sm),
      animated: false,
    });
  const [scrollOnce] = useState(() => showChosen);
  return (
    <Field label={label} error={error}>
      <ScrollView horizontal ref={scrollOnce} contentContainerStyle={styles.strip}>
        {headings.map((heading, index) => {
          const name = heading || `Column ${index + 1}`;
          const isChosen = index === value;
          const values = rows.map((cells) => cells[index]).filter(Boolean);
          return (
            <Touchable
              key={index}
              haptic
              label={`${label}: ${name}, ${values[0] ?? "empty"}`}
              onPress={() => onChange(index)}
              style={[styles.tile, { width }, isChosen && styles.chosen]}
              {...toggleState(isChosen)}
            >
              <Text variant="label" tone={isChosen ? "onAccent" : "text"} lines={1}>
                {name}
              </Text>
              {values.slice(0, SHOWN_VALUES).map((text, row) => (
                <Text key={row} variant="caption" tone={isChosen ? "onAccent" : "muted"} lines={1}>
                  {text}
                </Text>
              ))}
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
}

export function ColumnsQuestion({ job }) {
  const table = job.error.details;
  const [chosen, setChosen] = useState(table.suggested);
  const [shape, setShape] = useState("debitColumn" in table.suggested ? "two" : "one");
  const [wasTried, setTried] = useState(false);
  const needed = ["dateColumn", "descriptionColumn", ...MONEY_ANSWERS[shape]];

  function faultOf(name) {
    if (chosen[name] === undefined) return "Choose a column.";
    const isTaken = needed.find((other) => chosen[other] === chosen[name]) !== name;
    if (isTaken) return "This column is already used above.";
    if (name === "descriptionColumn") return undefined;
    const isDate = name === "dateColumn";
    const fits = table[isDate ? "dateColumns" : "moneyColumns"].includes(chosen[name]);
    return fits ? undefined : `This column holds no ${isDate ? "dates" : "amounts"}.`;
  }

  function submit() {
    setTried(true);
    if (needed.some(faultOf)) return;
    job.answer(Object.fromEntries(needed.map((name) => [name, chosen[name]])));
  }

  const strip = (name) => (
    <ColumnStrip
      key={name}
      label={LABELS[name]}
      table={table}
      value={chosen[name]}
      error={wasTried ? faultOf(name) : undefined}
      onChange={(index) => setChosen({ ...chosen, [name]: index })}
    />
  );

  return (
    <Column gap="lg">
      {needed.slice(0, 2).map(strip)}
      <Segmented
        label="How amounts are written"
        options={SHAPES}
        value={shape}
        onChange={setShape}
      />
      {MONEY_ANSWERS[shape].map(strip)}
      <Button title="Use these columns" onPress={submit} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { gap: SPACE.sm, padding: SPACE.xs },
  tile: {
    outlineOffset: SPACE.xxs,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
}));
