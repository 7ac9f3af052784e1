import { router } from "expo-router";
import { useBills } from "../../hooks/bills/useBills";
import { useMoney } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { countOf } from "../../utils/wording.js";
import { Badge, Row, RowGroup } from "../ui";

function statusOf({ due, paid, stillDue, setAsideCount, suggested, today }, money) {
  if (due.length > 0) {
    const [{ bill, date }] = due;
    return `${money(stillDue)} still due. Next: ${bill.merchant}, ${shortDate(date, today)}`;
  }
  if (paid > 0) return `${money(paid)} paid, and nothing more due this month`;
  if (setAsideCount > 0) return "Nothing due this month";
  if (suggested.length > 0) return `${countOf(suggested.length, "repeating payment")} found`;
  return "Set rent and subscriptions aside from the 1st";
}

/** The way in to the Bills screen. */
export function BillsSummary() {
  const bills = useBills();
  const found = bills.suggested.length;
  return (
    <RowGroup>
      <Row
        icon="bills"
        title="Bills"
        subtitle={statusOf(bills, useMoney())}
        end={found > 0 && <Badge tone="warn" title={`${found} new`} />}
        onPress={() => router.push("/budget/bills")}
      />
    </RowGroup>
  );
}
