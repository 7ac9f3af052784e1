import { useServer } from "../../hooks/store";
import { countOf } from "../../utils/wording.js";
import { useConfirm } from "../ui";

/** Asks, sends what it can, warns of what it could not, and only then runs `end`. */
export function useSignOut() {
  const { waiting, sync, signOut } = useServer();
  const confirm = useConfirm();

  return async ({ title = "Sign out?", end = signOut } = {}) => {
    if (waiting() > 0) await sync();
    const question =
      waiting() > 0
        ? {
            message: `${countOf(waiting(), "change")} could not be sent, and will be lost. Reconnect first to keep everything.`,
            confirmTitle: "Sign out anyway",
            destructive: true,
          }
        : {
            message: "Your data is erased from this device. It stays in your account.",
            confirmTitle: "Sign out",
          };
    if (await confirm({ title, ...question })) await end();
  };
}
