import { CodeForm, EmailForm, ReturnNotice, Welcome } from "../components/signIn";
import { FirstSync } from "../components/sync";
import { Screen } from "../components/ui";
import { useEmailCode } from "../hooks/member";
import { useMember, useServer, useStage } from "../hooks/store";

export default function SignInRoute() {
  const { requestCode, signIn } = useServer();
  const { email } = useMember();
  const emailCode = useEmailCode(requestCode);

  if (useStage() === "loading") return <FirstSync />;
  if (emailCode.sent) {
    return (
      <Screen title="Enter your code" back={emailCode.startOver}>
        <CodeForm emailCode={emailCode} confirmTitle="Sign in" onConfirm={signIn} />
      </Screen>
    );
  }
  return (
    <Screen>
      <Welcome />
      <ReturnNotice />
      <EmailForm initialEmail={emailCode.lastEmail ?? email} onSend={emailCode.send} />
    </Screen>
  );
}
