import { z } from "zod";
import { FULL_DAY_MS } from "../../utils/durations.js";
import { FieldError } from "../../utils/FieldError.js";
import { profileOf, profiles } from "../../utils/records/types/profiles.js";
import { enterScope } from "../database/rowSecurity.js";
import { signedOut } from "../errors.js";
import { createFromBody } from "../records/rest.js";
import { RECORD_BODY, shapesOf } from "../records/shapes.js";
import { codeField, issueCode, redeemCode } from "./codes.js";
import { emailColumns, emailField, emailIdOf, emailOf } from "./emails.js";
import { addressChangedLetter, newAddressLetter } from "./letters.js";
import { countAttempt } from "./limits.js";

const CHANGES_PER_MEMBER = [{ kind: "email-changes", most: 10, period: FULL_DAY_MS }];
const UNIQUE_VIOLATION = "23505";

const { edited: PROFILE_EDIT, shown: PROFILE } = shapesOf(profiles);
const response = {
  200: PROFILE.omit({ userId: true }).extend({ email: z.string(), createdAt: z.iso.datetime() }),
};

export async function meRoutes(app) {
  const { keyring } = app;
  const subjectOf = (userId, email) => keyring.keyedId(`new-email/${userId}/${email}`);

  async function userOf(ledger) {
    const { row } = ledger.member;
    const profile = profileOf(await ledger.load({ types: ["profiles"] }));
    return {
      ...profile,
      id: ledger.userId,
      email: emailOf(keyring, row),
      createdAt: row.created_at,
    };
  }

  async function changeEmail(db, userId, email) {
    await enterScope(db, userId);
    const own = (query) => query.where("user_id", "=", userId);
    const member = await own(db.selectFrom("members")).selectAll().forUpdate().executeTakeFirst();
    if (!member) throw signedOut();
    try {
      await own(db.updateTable("members"))
        .set(emailColumns(keyring, member, email))
        .execute();
    } catch (error) {
      // Only someone who has shown that the mailbox is theirs gets to learn this.
      if (error.code !== UNIQUE_VIOLATION) throw error;
      throw new FieldError("email", "Another account already uses this email.");
    }
    return emailOf(keyring, member);
  }

  app.get("/me", { schema: { summary: "The member and their profile", response } }, ({ userId }) =>
    app.readLedger(userId, userOf),
  );

  app.patch(
    "/me",
    {
      config: { documentedBody: PROFILE_EDIT },
      schema: { summary: "Edit the profile", body: RECORD_BODY, response },
    },
    (request) =>
      app.writeLedger(request.userId, async (ledger) => {
        const { email } = request.body;
        if (email && emailField.safeParse(email).data !== emailOf(keyring, ledger.member.row)) {
          throw new FieldError("email", "A new email has to be confirmed with a code.");
        }
        await createFromBody(ledger, "profiles", { ...request.body, id: undefined });
        return userOf(ledger);
      }),
  );

  app.post(
    "/me/email/request",
    { schema: { summary: "Mail a code to a new address", body: z.object({ email: emailField }) } },
    async ({ userId, body: { email } }) => {
      if ((await app.readLedger(userId, userOf)).email === email) {
        throw new FieldError("email", "That is already your email.");
      }
      await countAttempt(app, userId, CHANGES_PER_MEMBER);
      await issueCode(app, {
        subject: subjectOf(userId, email),
        emailId: emailIdOf(keyring, email),
        send: (code) => app.sendMail(newAddressLetter(email, code)),
      });
      return { delivery: app.settings.smtpUrl ? "email" : "terminal" };
    },
  );

  app.post(
    "/me/email/confirm",
    {
      schema: {
        summary: "Move to the new address, and tell the old one",
        body: z.object({ email: emailField, code: codeField }),
        response,
      },
    },
    async ({ userId, body: { email, code }, log }) => {
      const subject = subjectOf(userId, email);
      const old = await redeemCode(app, { subject, code }, (db) => changeEmail(db, userId, email));
      // A dead mailbox is a common reason to move, so it cannot be allowed to stop the change.
      await app
        .sendMail(addressChangedLetter(old, email))
        .catch((err) => log.error({ err }, "The old address could not be told"));
      return app.readLedger(userId, userOf);
    },
  );
}
