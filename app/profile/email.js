import { CodeForm, EmailForm } from "../../components/signIn";
import { leaveScreen, Screen, Text, useToast } from "../../components/ui";
import { useEmailCode } from "../../hooks/member";
import { useMember, useServer } from "../../hooks/store";

export default function EmailRoute() {
  const { requestEmailChange, confirmEmailChange } = useServer();
  const { email } = useMember();
  const emailCode = useEmailCode(requestEmailChange);
  const toast = useToast();

  async function confirm(address, code) {
    await confirmEmailChange(address, code);
    toast(`You now sign in as ${address}`);
    leaveScreen("/profile");
  }

  return (
    <Screen
      title="Change your email"
      subtitle={`Now ${email}`}
      back={emailCode.sent ? emailCode.startOver : "/profile"}
    >
      {emailCode.sent ? (
        <CodeForm emailCode={emailCode} confirmTitle="Change email" onConfirm={confirm} />
      ) : (
        <>
          <EmailForm label="New email" initialEmail={emailCode.lastEmail} onSend={emailCode.send} />
          <Text variant="small" tone="muted">
            A code goes to the new address, and the old one is told of the change.
          </Text>
        </>
      )}
    </Screen>
  );
}
