import { z } from "zod";

const AN_ADDRESS = "Enter an email address, such as name@example.com.";
const PLACE = "email";

export const emailField = z
  .string(AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, { error: AN_ADDRESS, abort: true })
  .regex(z.regexes.html5Email, AN_ADDRESS)
  .regex(/@.+\./, AN_ADDRESS);

export function emailIdOf(keyring, email) {
  return keyring.keyedId(`email/${email}`);
}

/** The columns of `members` that hold an address. */
export function emailColumns(keyring, member, email) {
  return {
    email_id: emailIdOf(keyring, email),
    sealed_email: keyring.memberKeys(member).seal(PLACE, email),
  };
}

export function emailOf(keyring, member) {
  return keyring.memberKeys(member).open(PLACE, member.sealed_email);
}
