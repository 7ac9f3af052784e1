import { useEffect, useState } from "react";

const RESEND_AFTER_SECONDS = 30;

/** The first half of confirming a mailbox. `request(email)` resolves to the server's reply. */
export function useEmailCode(request) {
  const [sent, setSent] = useState(null);
  const [lastEmail, setLastEmail] = useState();
  const [secondsToResend, setSecondsToResend] = useState(0);

  useEffect(() => {
    if (secondsToResend === 0) return undefined;
    const timer = setTimeout(() => setSecondsToResend(secondsToResend - 1), 1000);
    return () => clearTimeout(timer);
  }, [secondsToResend]);

  async function send(email) {
    const { data } = await request(email);
    setSent({ email: email.trim().toLowerCase(), delivery: data.delivery });
    setLastEmail(email);
    setSecondsToResend(RESEND_AFTER_SECONDS);
  }

  return { sent, lastEmail, secondsToResend, send, startOver: () => setSent(null) };
}
