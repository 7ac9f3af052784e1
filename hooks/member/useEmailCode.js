import { useEffect, useState } from "react";

const RESEND_AFTER_MS = 30_000;

/** The first half of confirming a mailbox. `request(email)` resolves to the server's reply. */
export function useEmailCode(request) {
  const [sent, setSent] = useState(null);
  const [lastEmail, setLastEmail] = useState();
  const [secondsToResend, setSecondsToResend] = useState(0);

  useEffect(() => {
    if (!sent) return undefined;
    // By the clock, since timers stop while the member is in their mail app.
    const left = () => Math.max(0, Math.ceil((sent.at + RESEND_AFTER_MS - Date.now()) / 1000));
    const timer = setInterval(() => setSecondsToResend(left()), 1000);
    return () => clearInterval(timer);
  }, [sent]);

  async function send(email) {
    const { data } = await request(email);
    setSent({ email: email.trim().toLowerCase(), delivery: data.delivery, at: Date.now() });
    setLastEmail(email);
    setSecondsToResend(RESEND_AFTER_MS / 1000);
  }

  return { sent, lastEmail, secondsToResend, send, startOver: () => setSent(null) };
}
