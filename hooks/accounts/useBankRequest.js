import { useServerAction } from "../member";
import { useServer } from "../store";

/** Years of history take longer to send and to match than any other request. */
export const BANK_TIMEOUT_MS = 5 * 60_000;

/**
 * `send(method, url)` asks the server to change bank data, and resolves to its reply once the phone
 * has the result. On a failure it resolves to null and sets `error`.
 */
export function useBankRequest() {
  const { http, sync } = useServer();
  const { run, ...state } = useServerAction();

  async function send(method, url) {
    let reply = null;
    await run(async () => {
      // The server may not have heard of an account that was only just made.
      await sync();
      const data = method === "post" ? {} : undefined;
      reply = (await http.request({ method, url, data, timeout: BANK_TIMEOUT_MS })).data;
      await sync();
    });
    return reply;
  }

  return { ...state, send };
}
