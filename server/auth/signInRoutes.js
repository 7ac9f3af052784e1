import { randomUUID } from "node:crypto";
import { normalizeIP } from "@fastify/rate-limit";
import { z } from "zod";
import { HOUR_MS } from "../../utils/durations.js";
import { enterScope } from "../database/rowSecurity.js";
import { codeField, issueCode, redeemCode } from "./codes.js";
import { emailColumns, emailField, emailIdOf } from "./emails.js";
import { signInLetter } from "./letters.js";
import { countAttempt } from "./limits.js";
import { startSession } from "./sessions.js";

const GUESSES_PER_SIGN_IN = 5;
const DEVICE_NAME_LENGTH = 60;

const CODE_REQUEST = z.object({ email: emailField });
const VERIFICATION = z.object({
  email: emailField,
  code: codeField,
  device: z.string().trim().nullish(),
});
const SESSION = z.object({
  token: z.string(),
  isNew: z.boolean(),
  userId: z.guid(),
  email: z.string(),
});

export async function signInRoutes(app) {
  const { keyring, settings } = app;
  const config = { withoutSession: true };

  function countForAddress({ ip }, kind, most) {
    const subject = keyring.keyedId(`address/${normalizeIP(ip)}`);
    return countAttempt(app, subject, [{ kind, most, period: HOUR_MS }]);
  }

  async function createMember(db, email) {
    const userId = randomUUID();
    const keyed = { user_id: userId, wrapped_key: await keyring.newWrappedKey(db, userId) };
    const member = {
      ...keyed,
      ...emailColumns(keyring, keyed, email),
      created_at: new Date(app.now()),
    };
    await db.insertInto("members").values(member).execute();
    return member;
  }

  // It never looks the member up, so neither its answer nor its timing tells who has an account.
  app.post(
    "/auth/request-code",
    { config, schema: { summary: "Mail a sign-in code", body: CODE_REQUEST } },
    async (request) => {
      const { email } = request.body;
      const emailId = emailIdOf(keyring, email);
      await countForAddress(request, "sign-ins", settings.signInsPerHour);
      const send = (code) => app.sendMail(signInLetter(email, code));
      await issueCode(app, { subject: emailId, emailId, send });
      return { delivery: settings.smtpUrl ? "email" : "terminal" };
    },
  );

  app.post(
    "/auth/verify",
    {
      config,
      schema: {
        summary: "Trade a code for a session",
        body: VERIFICATION,
        response: { 200: SESSION },
      },
    },
    async (request) => {
      const { email, code, device } = request.body;
      const subject = emailIdOf(keyring, email);
      await countForAddress(request, "guesses", settings.signInsPerHour * GUESSES_PER_SIGN_IN);
      return redeemCode(app, { subject, code }, async (db) => {
        await db.deleteFrom("attempts").where("subject", "=", subject).execute();
        const members = db.selectFrom("members").selectAll().where("email_id", "=", subject);
        const known = await members.forKeyShare().executeTakeFirst();
        const member = known ?? (await createMember(db, email));
        await enterScope(db, member.user_id);
        const name = device?.slice(0, DEVICE_NAME_LENGTH) || "Unnamed device";
        const token = await startSession(app, db, member, name);
        return { token, isNew: !known, userId: member.user_id, email };
      });
    },
  );
}
