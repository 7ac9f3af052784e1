import { useState } from "react";
import { useBook, useMoney } from "../../../hooks/store";
import { useCorrection } from "../../../hooks/transactions";
import { findCategory } from "../../../utils/ledger/categories.js";
import { partsOf } from "../../../utils/ledger/counting.js";
import { iconOfCategory, Row, RowGroup } from "../../ui";
import { SplitSheet } from "./SplitSheet";

export function SplitRows({ row }) {
  const book = useBook();
  const money = useMoney();
  const { change } = useCorrection();
  const [isEditing, setEditing] = useState(false);
  if (row.type !== "expense" || row.transfer) return null;
  const isSplit = row.splits.length > 0;
  return (
    <>
      <RowGroup title={isSplit && "Split"}>
        {(isSplit ? partsOf(row) : []).map((part, index) => {
          const category = findCategory(book, part.categoryId);
          return (
            <Row
              key={index}
              icon={iconOfCategory(category)}
              title={category?.name}
              value={money(part.amount, { signed: true })}
              valueTone="text"
            />
          );
        })}
        <Row
          icon="split"
          title={isSplit ? "Change the split" : "Split across categories"}
          onPress={() => setEditing(true)}
        />
        {isSplit && (
          <Row
            icon="close"
            title="Remove the split"
            chevron={false}
            onPress={() => change(row, { splits: [] })}
          />
        )}
      </RowGroup>
      {isEditing && <SplitSheet row={row} onClose={() => setEditing(false)} />}
    </>
  );
}
