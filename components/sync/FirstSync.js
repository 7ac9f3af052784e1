import { useServer, useSyncStatus } from "../../hooks/store";
import { BusyOverlay, Column, EmptyView, Screen } from "../ui";
import { useSignOut } from "./useSignOut";

const CENTRED = { justifyContent: "center" };

/** Shown between signing in and the first page of the member's records. */
export function FirstSync() {
  const { sync } = useServer();
  const { offline, syncing, progress } = useSyncStatus();
  const signOut = useSignOut();
  return (
    <Screen>
      <BusyOverlay visible={!offline} message="Fetching your data" progress={progress} />
      {offline && (
        <Column grow style={CENTRED}>
          <EmptyView
            icon="offline"
            title="Your data could not be fetched"
            message="It is safe on the server. Check your connection; the app keeps trying."
            actions={[
              { title: "Try again", busy: syncing, onPress: sync },
              { title: "Sign out", onPress: () => signOut() },
            ]}
          />
        </Column>
      )}
    </Screen>
  );
}
