import { Box } from "../ui";
import { TransactionRow } from "./TransactionRow";
import { useRowProps } from "./useRowProps";

/** A few transactions with their dates, on a page or in a Card. Each opens, and can be corrected. */
export function TransactionRows({ rows, categoryId }) {
  const { propsOf, picker } = useRowProps({ dated: true, categoryId });
  return (
    <Box>
      {rows.map((row) => (
        <TransactionRow key={row.id} {...propsOf(row)} />
      ))}
      {picker}
    </Box>
  );
}
