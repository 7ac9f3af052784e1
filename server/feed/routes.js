import { z } from "zod";
import { HOUR_MS } from "../../utils/durations.js";
import { countAttempt } from "../auth/limits.js";
import { ACCOUNTS } from "./accountState.js";
import { feedStatement, feedTransactions } from "./feeding.js";
import { importStatement, previewStatement, readFor } from "./importing.js";
import { holderOfKey, issueKey, lapseFeeds, revokeKey } from "./feedKeys.js";
import { sampleRoutes } from "./sample/routes.js";
import { STATEMENT_LIMITS } from "./statements/index.js";
import { undoImport } from "./undoing.js";

const DELIVERIES_AN_HOUR = 600;

const params = z.object({ id: z.string() });
const ANSWERS = z.object({}).catchall(z.string("Give each option once.").max(200));
const IMPORT_OPTIONS = ANSWERS.extend({ preview: z.stringbool("Use true or false.").optional() });

function described(summary, schema) {
  return { schema: { summary, tags: ["bank data"], ...schema } };
}

function addStatementRoutes(app) {
  app.post(
    "/linked-accounts/:id/statements",
    {
      bodyLimit: STATEMENT_LIMITS.bytes,
      ...described("Import or preview a statement", { params, querystring: IMPORT_OPTIONS }),
    },
    async ({ userId, params: { id }, body: bytes, query }) => {
      const statement = await readFor(app, { userId, accountId: id, bytes, query });
      return query.preview
        ? app.readLedger(userId, (ledger) => previewStatement(ledger, id, statement))
        : app.writeLedger(userId, (ledger) => importStatement(ledger, id, statement));
    },
  );

  app.post("/imports/:id/undo", described("Undo an import", { params }), (request) =>
    app.writeLedger(request.userId, (ledger) => undoImport(ledger, request.params.id)),
  );
}

function addFeedRoutes(app) {
  const keyRoute = "/linked-accounts/:id/feed-key";
  app.post(keyRoute, described("Issue a feed key, replacing the last", { params }), (request) =>
    app.writeLedger(request.userId, (ledger) => issueKey(ledger, request.params.id)),
  );
  app.delete(keyRoute, described("Revoke the feed key", { params }), (request) =>
    app.writeLedger(request.userId, (ledger) => revokeKey(ledger, request.params.id)),
  );

  app.decorateRequest("keyHolder", null).post(
    "/feed",
    {
      bodyLimit: STATEMENT_LIMITS.bytes,
      config: { withoutSession: true },
      ...described("Send card taps or a statement, with a feed key", { querystring: ANSWERS }),
      async onRequest(request) {
        const { userId, accountId } = (request.keyHolder = await holderOfKey(app, request));
        const limit = { kind: `feed/${accountId}`, most: DELIVERIES_AN_HOUR, period: HOUR_MS };
        await countAttempt(app, userId, [limit]);
      },
    },
    async ({ keyHolder: { userId, accountId }, body, query }) => {
      if (!Buffer.isBuffer(body)) {
        return app.writeLedger(userId, (ledger) => feedTransactions(ledger, accountId, body));
      }
      const statement = await readFor(app, { userId, accountId, bytes: body, query });
      return app.writeLedger(userId, (ledger) => feedStatement(ledger, accountId, statement));
    },
  );
}

export async function feedRoutes(app) {
  // A file's type is worked out from its bytes, whatever the sender calls it.
  app.addContentTypeParser("*", { parseAs: "buffer" }, async (request, bytes) => bytes);
  app.pullHooks.push({ reads: [ACCOUNTS], run: lapseFeeds });
  addStatementRoutes(app);
  addFeedRoutes(app);
  app.register(sampleRoutes);
}
