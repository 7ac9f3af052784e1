import { useMoney, useRecordActions } from "../../hooks/store";
import { CADENCES } from "../../utils/bills/index.js";
import { daysApart } from "../../utils/calendar.js";
import { shortDate } from "../../utils/dateLabels.js";
import { findCategory } from "../../utils/ledger/categories.js";
import { merchantKey } from "../../utils/ledger/merchantKey.js";
import { Button, CategoryIcon, Row, RowGroup } from "../ui";

function dueText(date, today) {
  if (date < today) return `Was due ${shortDate(date, today)}`;
  return ["Due today", "Due tomorrow"][daysApart(today, date)] ?? `Due ${shortDate(date, today)}`;
}

function paidText({ bill, row }, today) {
  const isOtherName = merchantKey(row.merchant) !== merchantKey(bill.merchant);
  return `Paid ${shortDate(row.date, today)}${isOtherName ? ` to ${row.merchant}` : ""}`;
}

function groupsOf({ due, payments, later, lapsed, today }) {
  const lastSeen = (last) =>
    last ? `Last paid ${shortDate(last.date, today)}` : "No payment seen";
  return [
    {
      title: "Due this month",
      lines: due.map((each) => ({ ...each, text: dueText(each.date, today) })),
    },
    {
      title: "Paid this month",
      lines: payments.map((each) => ({
        ...each,
        amount: -each.row.amount,
        text: paidText(each, today),
      })),
    },
    {
      title: "Later",
      lines: later.map((each) => ({ ...each, text: dueText(each.nextDate, today) })),
    },
    {
      title: "Lapsed",
      footnote:
        "These stopped being paid, so nothing is set aside for them. A new payment brings one back.",
      lines: lapsed.map((each) => ({ ...each, text: lastSeen(each.payments.at(-1)) })),
    },
  ].filter(({ lines }) => lines.length > 0);
}

/** The bills set aside, by where they stand. `onOpen` gets a bill's id. */
export function BillLists({ bills, onOpen }) {
  const money = useMoney();
  return groupsOf(bills).map(({ title, footnote, lines }) => (
    <RowGroup key={title} title={title} footnote={footnote}>
      {lines.map(({ bill, date = "", amount, text }) => (
        <Row
          key={bill.id + date}
          start={<CategoryIcon category={findCategory(bills.book, bill.categoryId)} />}
          title={bill.merchant}
          subtitle={`${text} · ${CADENCES[bill.cadence].label}`}
          value={money(amount)}
          valueTone="text"
          onPress={() => onOpen(bill.id)}
        />
      ))}
    </RowGroup>
  ));
}

export function DismissedBills({ dismissed }) {
  const money = useMoney();
  const { edit } = useRecordActions();
  if (dismissed.length === 0) return null;
  return (
    <RowGroup
      title="Dismissed"
      footnote="These count as everyday spending, on the day that they are paid."
    >
      {dismissed.map(({ bill, amount }) => (
        <Row
          key={bill.id}
          title={bill.merchant}
          subtitle={`${money(amount)} · ${CADENCES[bill.cadence].label}`}
          end={
            <Button
              small
              variant="secondary"
              title="Set aside"
              label={`Set aside ${bill.merchant} after all`}
              onPress={() => edit("bills", bill.id, { status: "set_aside" })}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
