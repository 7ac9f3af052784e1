import { openTransactions } from "../../hooks/links";
import { useRecordActions, useToday } from "../../hooks/store";
import { shortDate } from "../../utils/dateLabels.js";
import { Row, RowGroup, useConfirm, useToast } from "../ui";

/** What can be done with a bill besides editing it. Each closes its sheet. */
export function BillActions({ standing, form, onClose }) {
  const { bill, owedDates, payments } = standing;
  const { edit, remove } = useRecordActions();
  const today = useToday();
  const confirm = useConfirm();
  const toast = useToast();
  const closingAfter = (action) => () =>
    form.leave(() => {
      form.release();
      onClose();
      action();
    });

  function change(field, value, message) {
    edit("bills", bill.id, { [field]: value });
    toast(message, {
      title: "Undo",
      onPress: () => edit("bills", bill.id, { [field]: bill[field] }),
    });
  }

  async function deleteBill() {
    const isSure = await confirm({
      title: `Delete ${bill.merchant}?`,
      message: "Nothing more is set aside for it. Its payments stay in Activities.",
      confirmTitle: "Delete",
      destructive: true,
    });
    if (!isSure) return;
    onClose();
    remove("bills", bill.id);
  }

  const showPayments = () => openTransactions({ merchant: payments.at(-1).merchant });

  return (
    <RowGroup>
      {payments.length > 0 && (
        <Row icon="list" title="See its payments" onPress={closingAfter(showPayments)} />
      )}
      {owedDates.length > 0 && (
        <Row
          icon="calendar"
          title={`Skip ${shortDate(owedDates[0], today)}`}
          subtitle="Frees its money this once"
          chevron={false}
          onPress={closingAfter(() =>
            change("skippedThrough", owedDates[0], `${bill.merchant} skipped once`),
          )}
        />
      )}
      {bill.detected && (
        <Row
          icon="hidden"
          title="Not a bill"
          subtitle="Stops setting it aside and suggesting it"
          chevron={false}
          onPress={closingAfter(() => change("status", "dismissed", `${bill.merchant} dismissed`))}
        />
      )}
      <Row destructive icon="trash" title="Delete bill" onPress={deleteBill} />
    </RowGroup>
  );
}
