import { useBook, useMoney, useToday } from "../../../hooks/store";
import { useCorrection } from "../../../hooks/transactions";
import { shortDate } from "../../../utils/dateLabels.js";
import { pairCandidates } from "../../../utils/ledger/pairing.js";
import { findRecord } from "../../../utils/records/book.js";
import { Button, Row, RowGroup } from "../../ui";
import { accountLabel } from "../labels";
import { openTransaction } from "../TransactionRow";

const MOST_OFFERED = 4;

/** The other side of a move between accounts, or the rows that could be it. */
export function PairRows({ row }) {
  const book = useBook();
  const today = useToday();
  const money = useMoney();
  const { change } = useCorrection();
  const partner = findRecord(book, "transactions", row.pairId);
  const wordsFor = (other) => ({
    title: `${other.amount > 0 ? "To" : "From"} ${accountLabel(book, other)}`,
    subtitle: [
      shortDate(other.date, today),
      money(other.amount, { signed: true }),
      other.merchant,
    ].join(" · "),
  });

  if (partner) {
    return (
      <RowGroup title="Paired with">
        <Row icon="transfer" {...wordsFor(partner)} onPress={() => openTransaction(partner)} />
        <Row
          icon="close"
          title="Unpair"
          subtitle="These two are not the same money"
          chevron={false}
          onPress={() => change(row, { pairId: null })}
        />
      </RowGroup>
    );
  }

  const candidates = pairCandidates(book, row).slice(0, MOST_OFFERED);
  if (candidates.length === 0) return null;
  return (
    <RowGroup title="The same money?" footnote="A paired move is neither spending nor income.">
      {candidates.map((other) => (
        <Row
          key={other.id}
          {...wordsFor(other)}
          end={
            <Button
              small
              variant="secondary"
              title="Pair"
              label={`Pair with ${other.merchant}, ${shortDate(other.date, today)}`}
              onPress={() => change(row, { pairId: other.id })}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
