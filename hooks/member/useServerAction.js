import { useState } from "react";

/** Runs work that needs the server, and keeps whether it is under way and why it failed. */
export function useServerAction() {
  const [state, setState] = useState({ busy: false, error: undefined });

  async function run(work) {
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error: error.message });
    }
  }

  return { ...state, run };
}
