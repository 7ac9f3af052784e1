import { router } from "expo-router";
import { Button, Notice, Row, RowGroup, Screen, useConfirm, useToast } from "../../components/ui";
import { useServerAction } from "../../hooks/member";
import { useMember, useServer } from "../../hooks/store";

export default function DeleteAccountRoute() {
  const { deleteAccount } = useServer();
  const { email } = useMember();
  const { busy, error, run } = useServerAction();
  const confirm = useConfirm();
  const toast = useToast();

  async function askToDelete() {
    const isSure = await confirm({
      title: "Delete your account for good?",
      message: `Everything stored for ${email} is erased now. This cannot be undone.`,
      confirmTitle: "Delete everything",
      destructive: true,
    });
    if (isSure) run(() => deleteAccount().then(() => toast("Your account has been deleted")));
  }

  return (
    <Screen
      title="Delete account"
      subtitle="It takes effect at once"
      back="/profile"
      footer={
        <Button variant="destructive" title="Delete my account" busy={busy} onPress={askToDelete} />
      }
    >
      <Notice tone="bad" message={error} />
      <RowGroup title="What happens">
        <Row
          icon="trash"
          title="Your records are erased"
          subtitle="Transactions, budgets, goals, habits and check-ins, with the key that opens them."
        />
        <Row
          icon="link"
          title="Automatic tracking stops"
          subtitle="Every feed key ends. Your bank accounts are not touched."
        />
        <Row
          icon="phone"
          title="Every device is signed out"
          subtitle="Signing in again with this email starts a new, empty account."
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="download"
          title="Export your data first"
          onPress={() => router.push("/profile/export")}
        />
      </RowGroup>
    </Screen>
  );
}
