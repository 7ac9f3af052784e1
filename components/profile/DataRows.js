import { router } from "expo-router";
import { useSyncStatus } from "../../hooks/store";
import { useSignOut } from "../sync";
import { Row, RowGroup } from "../ui";

function syncSummary({ waiting, offline }) {
  if (waiting > 0) return `${waiting} waiting`;
  return offline ? "Offline" : "Up to date";
}

export function DataRows() {
  const signOut = useSignOut();
  const open = (page) => () => router.push(`/profile/${page}`);
  return (
    <>
      <RowGroup title="Data and privacy">
        <Row
          icon="refresh"
          title="Sync"
          value={useSyncStatus(syncSummary)}
          onPress={open("sync")}
        />
        <Row icon="phone" title="Signed-in devices" onPress={open("devices")} />
        <Row icon="download" title="Export your data" onPress={open("export")} />
        <Row icon="shield" title="Privacy" onPress={open("privacy")} />
      </RowGroup>
      <RowGroup>
        <Row icon="signOut" title="Sign out" chevron={false} onPress={() => signOut()} />
        <Row icon="trash" title="Delete account" destructive onPress={open("delete")} />
      </RowGroup>
    </>
  );
}
