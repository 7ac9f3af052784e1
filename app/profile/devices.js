import { useSignOut } from "../../components/sync";
import {
  Badge,
  Button,
  Notice,
  Row,
  RowGroup,
  Screen,
  Spinner,
  useConfirm,
} from "../../components/ui";
import { useSessions } from "../../hooks/member";
import { useMomentLabel } from "../../hooks/store";

export default function DevicesRoute() {
  const { sessions, error, busy, load, end, endAll } = useSessions();
  const momentLabel = useMomentLabel();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function askToEnd(session) {
    const message =
      "It will need a new code to sign in. Changes that it has not sent wait for that.";
    if (await confirm({ title: `Sign out ${session.device}?`, message, confirmTitle: "Sign out" }))
      end(session);
  }

  return (
    <Screen title="Signed-in devices" back="/profile">
      <Notice
        tone="bad"
        message={error}
        actions={sessions ? [] : [{ title: "Try again", onPress: load }]}
      />
      {!sessions && !error && <Spinner />}
      {sessions && (
        <>
          <RowGroup>
            {sessions.map((session) => (
              <Row
                key={session.id}
                title={session.device}
                subtitle={`Since: ${momentLabel(session.createdAt)}\nUsed: ${momentLabel(session.lastSeenAt)}`}
                end={
                  session.current ? (
                    <Badge title="This device" />
                  ) : (
                    <Button
                      small
                      variant="secondary"
                      title="Sign out"
                      label={`Sign out ${session.device}`}
                      onPress={() => askToEnd(session)}
                    />
                  )
                }
              />
            ))}
          </RowGroup>
          <Button
            variant="destructive"
            title="Sign out everywhere"
            busy={busy}
            onPress={() => signOut({ title: "Sign out of every device?", end: endAll })}
          />
        </>
      )}
    </Screen>
  );
}
