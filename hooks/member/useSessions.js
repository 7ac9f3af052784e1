import { useCallback, useEffect, useState } from "react";
import { useServer } from "../store";
import { useServerAction } from "./useServerAction";

export function useSessions() {
  const { http, forgetMember } = useServer();
  const action = useServerAction();
  const [{ sessions, error }, setListed] = useState({});

  const load = useCallback(
    () =>
      http.get("/sessions").then(
        ({ data }) => setListed({ sessions: data.items }),
        ({ message }) => setListed({ error: message }),
      ),
    [http],
  );
  useEffect(() => void load(), [load]);

  return {
    sessions,
    error: action.error ?? error,
    busy: action.busy,
    load,
    end: ({ id }) => action.run(() => http.delete(`/sessions/${id}`).then(load)),
    endAll: () => action.run(() => http.delete("/sessions").then(forgetMember)),
  };
}
