import { View } from "react-native";
import { TransactionRow } from "./TransactionRow";
import { useRowProps } from "./useRowProps";

/** A few transactions with their dates, on a page or in a Card. Each opens, and can be corrected. */
export function TransactionRows({ rows, categoryId }) {
  const { propsOf, picker } = useRowProps({ dated: true, categoryId });
  return (
    <View>
      {rows.map((row) => (
        <TransactionRow key={row.id} {...propsOf(row)} />
      ))}
      {picker}
    </View>
  );
}
