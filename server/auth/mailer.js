import os from "node:os";
import nodemailer from "nodemailer";
import { Refusal } from "../errors.js";
import { isLoopback } from "../settings.js";
import { SENDER_NAME } from "./letters.js";

// Shorter than the app's own timeout, so that the member hears why.
const TIMEOUT_MS = 7000;

// Nodemailer reads its options from the address, where the operator's own take precedence.
function withSafeDefaults(smtpUrl) {
  const url = new URL(smtpUrl);
  const defaults = {
    [isLoopback(url.hostname) ? "ignoreTLS" : "requireTLS"]: true,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, value);
  }
  return url;
}

/** Returns `send(letter)`. With no mail server, letters go to the terminal. */
export function createMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) return async ({ line }) => console.log(line);
  const url = withSafeDefaults(smtpUrl);
  const transport = nodemailer.createTransport(url.href);
  const login = decodeURIComponent(url.username);
  const address = login.includes("@") ? login : `no-reply@${os.hostname()}`;
  const from = mailFrom ?? { name: SENDER_NAME, address };
  return async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    } catch (cause) {
      const message = "The email could not be sent. Check the address, or try again in a moment.";
      throw Object.assign(new Refusal(503, message), { cause });
    }
  };
}
