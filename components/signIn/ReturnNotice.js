import { useMember, useSyncStatus } from "../../hooks/store";
import { countOf } from "../../utils/wording.js";
import { Notice } from "../ui";

/** Why a member who was signed in is at the sign-in screen again. */
export function ReturnNotice() {
  const { userId, email } = useMember();
  const { waiting, queueUnreadable } = useSyncStatus();
  if (queueUnreadable) {
    return (
      <Notice
        tone="warn"
        title="This device's saved data could not be opened"
        message="Sign in to fetch it again. Changes that had not been sent may be missing."
      />
    );
  }
  if (!userId) return null;
  const kept = `${countOf(waiting, "change")} will be sent when you sign in as ${email}. Signing in as someone else erases ${waiting === 1 ? "it" : "them"}.`;
  return (
    <Notice title="Your session has ended" message={waiting > 0 ? kept : "Sign in to carry on."} />
  );
}
