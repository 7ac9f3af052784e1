import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useServer } from "../store";
import { useBankRequest } from "./useBankRequest";

const WATCH_MS = 5000;

/** `key` is known only from its issue until the screen is left. */
export function useFeedKey(account) {
  const { http, sync } = useServer();
  const { send, busy, error } = useBankRequest();
  const [issued, setIssued] = useState(null);
  const route = `/linked-accounts/${account.id}/feed-key`;
  const hasKey = Boolean(account.feedKeyExpiresAt);

  // Someone who has just set up an automation is waiting to see it work.
  useFocusEffect(
    useCallback(() => {
      const timer = hasKey && setInterval(sync, WATCH_MS);
      return () => clearInterval(timer);
    }, [hasKey, sync]),
  );

  return {
    address: `${http.defaults.baseURL}/feed`,
    key: issued?.key ?? null,
    hasKey,
    busy,
    error,
    issue: async () => setIssued((await send("post", route)) ?? issued),
    revoke: async () => (await send("delete", route)) && setIssued(null),
  };
}
