// What the server mails. Each is plain text; `line` stands in for it on a terminal.
import { CODE_MINUTES } from "./codes.js";

export const SENDER_NAME = "Habit Based Budgeting";
const CODE_TERMS = `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this email.`;

export function signInLetter(to, code) {
  return {
    to,
    subject: `Your ${SENDER_NAME} sign-in code`,
    text: `Your sign-in code is ${code}\n\n${CODE_TERMS}\n`,
    line: `Sign-in code for ${to}: ${code}`,
  };
}

export function newAddressLetter(to, code) {
  return {
    to,
    subject: `Confirm your new ${SENDER_NAME} email`,
    text: `Your code to confirm this address is ${code}\n\n${CODE_TERMS}\n`,
    line: `Confirmation code for ${to}: ${code}`,
  };
}

export function addressChangedLetter(to, newAddress) {
  return {
    to,
    subject: `Your ${SENDER_NAME} email was changed`,
    text:
      `From now on your account signs in with ${newAddress}, and no longer with this address.\n\n` +
      "If that was not you, open Profile on a device that is still signed in, sign the other " +
      "devices out and change the address back.\n",
    line: `Notice for ${to}: this account now signs in with another address.`,
  };
}
