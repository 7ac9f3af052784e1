// The same five routes for every declared type.
import { z } from "zod";
import { FieldError } from "../../utils/FieldError.js";
import { applyWrites, EMPTY_BOOK, recordsOf } from "../../utils/records/book.js";
import { id, instant } from "../../utils/records/fields.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { pageOf, positionIn, writeCursor } from "./paging.js";
import { builtInsOf, createFromBody, editFromBody, ownRecord, shown, shownOne } from "./rest.js";

const ITEMS_PER_PAGE = 1000;

/** The type's own fields are checked on the one write path, by its declaration. */
export const RECORD_BODY = z.looseObject(
  { id: id.optional(), updatedAt: instant.optional() },
  "Send a JSON object.",
);
const params = z.object({ id: z.string() });
const LIST_QUERY = z.object({ cursor: z.string().optional() });
const DELETE_QUERY = z.looseObject({ updatedAt: instant.optional() });

function addRoutes(app, { type, label }) {
  const described = (summary, schema) => ({ schema: { summary, tags: [type], ...schema } });

  async function changeable(ledger, recordId) {
    const record = await ownRecord(ledger, type, recordId);
    if (record.userId === null)
      throw new FieldError("id", `A built-in ${label} cannot be changed.`);
    return record;
  }

  app.get(`/${type}`, described("List, newest first", { querystring: LIST_QUERY }), (request) =>
    app.readLedger(request.userId, async (ledger) => {
      const after = positionIn(request.query.cursor);
      const { entries, next } = await pageOf(ledger, { type, after, limit: ITEMS_PER_PAGE });
      const own = recordsOf(applyWrites(EMPTY_BOOK, entries), type);
      const items = await shown(ledger, type, after ? own : [...builtInsOf(type), ...own]);
      return { items, next: next && writeCursor(next) };
    }),
  );

  app.post(`/${type}`, described("Create", { body: RECORD_BODY }), async (request, reply) => {
    const record = await app.writeLedger(request.userId, async (ledger) =>
      shownOne(ledger, type, await createFromBody(ledger, type, request.body)),
    );
    return reply.code(201).send(record);
  });

  app.get(`/${type}/:id`, described("Read", { params }), (request) =>
    app.readLedger(request.userId, async (ledger) =>
      shownOne(ledger, type, await ownRecord(ledger, type, request.params.id)),
    ),
  );

  app.patch(`/${type}/:id`, described("Edit", { params, body: RECORD_BODY }), (request) =>
    app.writeLedger(request.userId, async (ledger) => {
      const record = await changeable(ledger, request.params.id);
      return shownOne(ledger, type, await editFromBody(ledger, type, record, request.body));
    }),
  );

  app.delete(
    `/${type}/:id`,
    described("Delete", { params, querystring: DELETE_QUERY }),
    (request) =>
      app.writeLedger(request.userId, async (ledger) => {
        const record = await changeable(ledger, request.params.id);
        const lastShown = await shownOne(ledger, type, record);
        const { updatedAt, ...fields } = request.query;
        if (await ledger.applyOne({ type, id: record.id, action: "delete", fields, updatedAt })) {
          throw new FieldError("updatedAt", `This ${label} has been edited since then.`);
        }
        return lastShown;
      }),
  );
}

export async function recordRoutes(app) {
  for (const declaration of Object.values(RECORD_TYPES)) addRoutes(app, declaration);
}
