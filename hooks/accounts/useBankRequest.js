import { useState } from "react";
import { useServer } from "../store";

/** Years of history take longer to send and to match than any other request. */
export const BANK_TIMEOUT_MS = 5 * 60_000;

/**
 * `send(method, url)` asks the server to change bank data, and resolves to its reply once the phone
 * has the result. On a failure it resolves to null and sets `error`.
 */
export function useBankRequest() {
  const { http, sync } = useServer();
  const [state, setState] = useState({ busy: false });

  async function send(method, url) {
    setState({ busy: true });
    try {
      // The server may not have heard of an account that was only just made.
      await sync();
      const body = method === "post" ? {} : undefined;
      const { data } = await http.request({ method, url, data: body, timeout: BANK_TIMEOUT_MS });
      await sync();
      setState({ busy: false });
      return data;
    } catch (error) {
      setState({ busy: false, error: error.message });
      return null;
    }
  }

  return { ...state, send };
}
