import { router } from "expo-router";
import { useEffect } from "react";
import { zoneLabel } from "../../hooks/member";
import { useMember, useProfile, useServer } from "../../hooks/store";
import { Row, RowGroup } from "../ui";

export function MemberRows() {
  const { name, currency, timezone } = useProfile();
  const { email } = useMember();
  const { refreshEmail } = useServer();
  useEffect(() => void refreshEmail(), [refreshEmail]);
  return (
    <RowGroup title="You">
      <Row
        icon="user"
        title="Your details"
        subtitle={[name, currency, zoneLabel(timezone)].filter(Boolean).join(" · ")}
        onPress={() => router.push("/profile/details")}
      />
      <Row
        icon="mail"
        title="Email"
        subtitle={email}
        onPress={() => router.push("/profile/email")}
      />
    </RowGroup>
  );
}
