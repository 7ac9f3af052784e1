import { useSampleBank } from "../../hooks/accounts";
import {
  Badge,
  BusyOverlay,
  Button,
  Card,
  Inline,
  Notice,
  Text,
  useConfirm,
  useToast,
} from "../ui";

const REMOVAL = {
  title: "Remove the sample bank?",
  message: "Its accounts and transactions go, and your budget returns to your own figures.",
  confirmTitle: "Remove sample data",
  destructive: true,
};

/** Offers the sample bank where the server has one, and removes it once linked. */
export function SampleBank({ onLinked, onRemoved }) {
  const { offered, linked, busy, error, link, unlink } = useSampleBank();
  const confirm = useConfirm();
  const toast = useToast();
  if (!offered && !linked) return null;

  async function add() {
    if (await link()) onLinked?.();
  }

  async function remove() {
    if (!(await confirm(REMOVAL)) || !(await unlink())) return;
    toast("Sample bank removed");
    onRemoved?.();
  }

  return (
    <Card>
      <Inline spread wrap>
        <Text variant="heading">{linked ? "Sample bank linked" : "Just looking?"}</Text>
        <Badge title="Sample data" />
      </Inline>
      <Text tone="muted">
        {linked
          ? "Its transactions are invented, and they count in your budget until you remove them."
          : "See the app with a year of invented spending. Removing it later leaves no trace."}
      </Text>
      <Notice tone="bad" message={error} />
      <Button
        variant="secondary"
        title={linked ? "Remove the sample bank" : "Try the sample bank"}
        onPress={linked ? remove : add}
      />
      <BusyOverlay visible={busy} message="Updating your accounts…" />
    </Card>
  );
}
