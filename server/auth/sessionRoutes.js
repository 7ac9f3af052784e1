import { z } from "zod";
import { notFound } from "../errors.js";
import { isId } from "../records/ledger.js";
import { hasExpired } from "./sessions.js";

const DEVICE = z.object({
  id: z.guid(),
  device: z.string(),
  createdAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime(),
  current: z.boolean(),
});
const LISTING = {
  summary: "List signed-in devices",
  response: { 200: z.object({ items: z.array(DEVICE) }) },
};

export async function sessionRoutes(app) {
  function endSessions(userId, narrow = (query) => query) {
    return app.database.inScope(userId, async (db) => {
      const ended = await narrow(db.deleteFrom("sessions").where("user_id", "=", userId)).execute();
      return { ended: Number(ended[0].numDeletedRows) };
    });
  }

  const endSession = (userId, id) => endSessions(userId, (query) => query.where("id", "=", id));

  app.get("/sessions", { schema: LISTING }, ({ userId, sessionId }) =>
    app.readLedger(userId, async ({ db, member }) => {
      const sessions = await db
        .selectFrom("sessions")
        .selectAll()
        .where("user_id", "=", userId)
        .where(({ not }) => not(hasExpired(app.now())))
        .orderBy("last_seen_at", "desc")
        .execute();
      const items = sessions.map((session) => ({
        id: session.id,
        device: member.keys.open(`sessions/${session.id}`, session.sealed_device),
        createdAt: session.created_at,
        lastSeenAt: session.last_seen_at,
        current: session.id === sessionId,
      }));
      return { items };
    }),
  );

  app.delete(
    "/sessions/:id",
    { schema: { summary: "Sign one device out", params: z.object({ id: z.string() }) } },
    async ({ userId, params: { id } }) => {
      const result = isId(id) && (await endSession(userId, id));
      if (!result?.ended) throw notFound("session");
      return result;
    },
  );

  app.delete("/sessions", { schema: { summary: "Sign every device out" } }, ({ userId }) =>
    endSessions(userId),
  );

  app.post("/auth/sign-out", { schema: { summary: "Sign this device out" } }, (request) =>
    endSession(request.userId, request.sessionId),
  );
}
