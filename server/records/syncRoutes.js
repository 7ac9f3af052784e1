import { z } from "zod";
import { LIMITS } from "../../constants/limits.js";
import { isMonth } from "../../utils/calendar.js";
import { caughtUpCursors } from "./caughtUp.js";
import { asWrite, pageOf, positionBefore, positionIn, writeCursor } from "./paging.js";
import { placeOf, pull } from "./pull.js";
import { CHANGE, push } from "./push.js";

const BODY_LIMIT = 4 * 2 ** 20;

const SYNC_REQUEST = z
  .object({
    deviceId: z.string().min(1).max(100).nullish(),
    cursor: z.string().nullish(),
    changes: z
      .array(z.unknown())
      .max(LIMITS.changesPerSync, `Send at most ${LIMITS.changesPerSync} changes at a time.`)
      .default([]),
  })
  .refine(({ deviceId, changes }) => deviceId || changes.length === 0, {
    path: ["deviceId"],
    error: "Changes need the id of the device that numbered them.",
  });

const HISTORY_QUERY = z.object({
  before: z.string("Give a month as YYYY-MM.").refine(isMonth, "Give a month as YYYY-MM."),
  cursor: z.string().optional(),
});

const writes = z.array(
  z.object({ type: z.string(), id: z.guid(), record: z.looseObject({}).nullable() }),
);

const SYNC = {
  bodyLimit: BODY_LIMIT,
  // Changes are checked one by one, so that a malformed one is refused alone.
  config: {
    documentedBody: z.object({ ...SYNC_REQUEST.shape, changes: z.array(CHANGE).optional() }),
  },
  schema: {
    summary: "Push edits and pull changes. Amounts are in hundredths.",
    body: SYNC_REQUEST,
    response: {
      200: z.object({
        writes,
        cursor: z.string(),
        more: z.boolean(),
        remaining: z.int(),
        reset: z.literal(true).optional(),
        refused: z.array(
          z.object({ number: z.int().nullable(), field: z.string(), message: z.string() }),
        ),
      }),
    },
  },
};

const HISTORY = {
  schema: {
    summary: "Transactions before a month",
    querystring: HISTORY_QUERY,
    response: { 200: z.object({ writes, next: z.string().nullable() }) },
  },
};

export async function syncRoutes(app) {
  const caughtUp = caughtUpCursors(app.now);

  async function exchange(ledger, { deviceId, cursor, changes }) {
    const from = placeOf(ledger, cursor, app.keyring.epoch);
    const types = app.pullHooks.flatMap(({ reads = [] }) => reads);
    const refused = changes.length > 0 ? await push(ledger, { deviceId, changes }, types) : [];
    await ledger.load({ types });
    const dueTimes = [];
    for (const { run } of app.pullHooks) dueTimes.push(await run(ledger));
    return { ledger, dueTimes, page: { ...(await pull(ledger, from)), refused } };
  }

  app.post("/sync", SYNC, async (request) => {
    const { userId, body } = request;
    const pushing = body.changes.length > 0;
    if (!pushing && caughtUp.holds(request, body.cursor)) {
      return { writes: [], cursor: body.cursor, more: false, remaining: 0, refused: [] };
    }
    const open = pushing ? app.writeLedger : app.readLedger;
    const { ledger, dueTimes, page } = await open(userId, (opened) => exchange(opened, body));
    if (!page.more) caughtUp.remember(ledger, page.cursor, dueTimes);
    return page;
  });

  app.get("/sync/history", HISTORY, ({ userId, query }) =>
    app.readLedger(userId, async (ledger) => {
      const after = positionIn(query.cursor) ?? positionBefore(query.before);
      const { entries, next } = await pageOf(ledger, { type: "transactions", after });
      return { writes: entries.map(asWrite), next: next && writeCursor(next) };
    }),
  );
}
