import { useState } from "react";
import {
  BillLists,
  BillSheet,
  BillsTotal,
  DismissedBills,
  SuggestedBills,
} from "../../components/bills";
import { EmptyView, RoundButton, Screen } from "../../components/ui";
import { useBills } from "../../hooks/bills/useBills";

const NEW = "new";

export default function BillsRoute() {
  const bills = useBills();
  const [openId, setOpenId] = useState(null);
  const opened = bills.standings.find(({ bill }) => bill.id === openId);
  const addBill = () => setOpenId(NEW);
  return (
    <Screen
      title="Bills"
      subtitle="Set aside from the 1st, and counted once."
      back="/budget"
      action={<RoundButton icon="plus" label="Add a bill" variant="secondary" onPress={addBill} />}
    >
      <BillsTotal {...bills} />
      {bills.setAsideCount + bills.suggested.length === 0 && (
        <EmptyView
          icon="bills"
          title="No bills yet"
          message="Rent, utilities and subscriptions are suggested here once they have been paid two or three times."
          actions={[{ title: "Type one in", onPress: addBill }]}
        />
      )}
      <SuggestedBills {...bills} />
      <BillLists bills={bills} onOpen={setOpenId} />
      <DismissedBills dismissed={bills.dismissed} />
      {(opened || openId === NEW) && (
        <BillSheet standing={opened} onClose={() => setOpenId(null)} />
      )}
    </Screen>
  );
}
