import { useState } from "react";
import { FlatList, ScrollView } from "react-native";
import { themedStyles } from "../../../context/theme";
import { RADIUS, SIZE, SPACE } from "../../../src/design";
import { foldText } from "../../../utils/wording.js";
import { toggleState } from "../Chip";
import { SearchField } from "../fields/TextField";
import { Icon } from "../Icon";
import { Row } from "../Rows";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { roomNow } from "../useRoom";
import { Box } from "../elements";
import { Sheet } from "./Sheet";

const MOST_WITHOUT_SEARCH = { list: 10, grid: 21 };
const GRID_COLUMNS = 3;

const keyOf = (option) => String(option.value);

/**
 * Chooses one of `options`, each `{ value, label, detail?, icon? }`, and closes. A long list gets a
 * search field. `grid` shows short labels as tiles. Other props go to the Sheet.
 */
export function PickerSheet({ visible = true, ...props }) {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({ options, value, onChange, grid, emptyMessage, ...sheet }) {
  const styles = useStyles();
  const [query, setQuery] = useState("");
  const isSearchable = options.length > MOST_WITHOUT_SEARCH[grid ? "grid" : "list"];
  const wanted = foldText(query.trim());
  const shown = options.filter(({ label, detail = "" }) =>
    foldText(`${label} ${detail}`).includes(wanted),
  );
  const isGrid = grid && !roomNow().hasLargeText;

  function propsOf(option) {
    function onPress() {
      sheet.onClose();
      onChange(option.value);
    }
    return { option, isChosen: option.value === value, onPress };
  }

  return (
    <Sheet scroll={false} tall={isSearchable} {...sheet}>
      {isSearchable && (
        <Box style={styles.search}>
          <SearchField label="Search" value={query} onChange={setQuery} />
        </Box>
      )}
      {shown.length === 0 && (
        <Text tone="muted" align="center" style={styles.empty}>
          {emptyMessage ?? "Nothing matches. Try fewer letters."}
        </Text>
      )}
      {isGrid ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grid}>
          {shown.map((option) => (
            <GridOption key={keyOf(option)} {...propsOf(option)} />
          ))}
        </ScrollView>
      ) : (
        <FlatList
          data={shown}
          initialNumToRender={14}
          keyExtractor={keyOf}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={({ item }) => <ListOption {...propsOf(item)} />}
        />
      )}
    </Sheet>
  );
}

function ListOption({ option, isChosen, onPress }) {
  return (
    <Row
      haptic
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      chevron={false}
      end={isChosen && <Icon name="check" />}
      onPress={onPress}
      {...toggleState(isChosen)}
    />
  );
}

function GridOption({ option, isChosen, onPress }) {
  const styles = useStyles();
  const tone = isChosen ? "onAccent" : "text";
  return (
    <Touchable haptic ringsChild onPress={onPress} style={styles.cell} {...toggleState(isChosen)}>
      <Box style={[styles.tile, isChosen && styles.chosen]}>
        <Icon name={option.icon} tone={tone} size={22} />
        <Text variant="label" tone={tone} align="center" lines={2}>
          {option.label}
        </Text>
      </Box>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  search: { paddingHorizontal: SPACE.edge, paddingVertical: SPACE.sm },
  list: { paddingHorizontal: SPACE.xs },
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
  },
  empty: { padding: SPACE.xl },
  cell: { width: `${100 / GRID_COLUMNS}%`, padding: SPACE.xs },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: SIZE.row + SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.accent },
}));
