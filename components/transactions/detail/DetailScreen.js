import { router } from "expo-router";
import { useRecordActions } from "../../../hooks/store";
import { useCorrection } from "../../../hooks/transactions";
import {
  Button,
  leaveScreen,
  Row,
  RowGroup,
  Screen,
  ToggleRow,
  useConfirm,
  useToast,
} from "../../ui";
import { CountsAs } from "./CountsAs";
import { Facts } from "./Facts";
import { Headline } from "./Headline";
import { MerchantRows } from "./MerchantRows";
import { PairRows } from "./PairRows";
import { SplitRows } from "./SplitRows";

export function DetailScreen({ row }) {
  const { change } = useCorrection();
  const { remove } = useRecordActions();
  const confirm = useConfirm();
  const toast = useToast();
  const isManual = row.source === "manual";

  async function askToDelete() {
    const isSure = await confirm({
      title: "Delete this transaction?",
      message: `${row.merchant} will be taken out of your history and your budget.`,
      confirmTitle: "Delete",
      destructive: true,
    });
    if (!isSure) return;
    leaveScreen("/activities");
    remove("transactions", row.id);
    toast("Transaction deleted.");
  }

  const edit = () => router.push({ pathname: "/transaction/edit", params: { id: row.id } });

  return (
    <Screen
      back="/activities"
      action={isManual && <Button small variant="quiet" title="Edit" onPress={edit} />}
    >
      <Headline row={row} />
      <Facts row={row} />
      <CountsAs row={row} />
      <PairRows row={row} />
      <SplitRows row={row} />
      <RowGroup>
        <ToggleRow
          icon="hidden"
          title="Exclude"
          subtitle="Leave it out of your budget and insights"
          value={row.excluded}
          onChange={(excluded) => change(row, { excluded })}
        />
      </RowGroup>
      <MerchantRows row={row} />
      {isManual && (
        <RowGroup>
          <Row destructive icon="trash" title="Delete transaction" onPress={askToDelete} />
        </RowGroup>
      )}
    </Screen>
  );
}
