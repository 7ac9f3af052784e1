// The same five routes for every declared type.
import { z } from "zod";
import { FieldError } from "../../utils/FieldError.js";
import { applyWrites, EMPTY_BOOK, recordsOf } from "../../utils/records/book.js";
import { instant } from "../../utils/records/fields.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { pageOf, positionIn, writeCursor } from "./paging.js";
import { builtInsOf, createFromBody, editFromBody, ownRecord, shown, shownOne } from "./rest.js";
import { RECORD_BODY, shapesOf } from "./shapes.js";

const ITEMS_PER_PAGE = 1000;

const params = z.object({ id: z.string() });
const LIST_QUERY = z.object({ cursor: z.string().optional() });
const DELETE_QUERY = z.looseObject({ updatedAt: instant.optional() });

function routeOptionsOf(declaration) {
  const { created, edited, shown: one } = shapesOf(declaration);
  const page = z.object({ items: z.array(one), next: z.string().nullable() });
  const response = { 200: one };
  const body = RECORD_BODY;
  return {
    list: {
      schema: { summary: "List, newest first", querystring: LIST_QUERY, response: { 200: page } },
    },
    create: {
      config: { documentedBody: created },
      schema: { summary: "Create", body, response: { 201: one } },
    },
    read: { schema: { summary: "Read", params, response } },
    edit: {
      config: { documentedBody: edited },
      schema: { summary: "Edit", params, body, response },
    },
    remove: { schema: { summary: "Delete", params, querystring: DELETE_QUERY, response } },
  };
}

function addRoutes(app, declaration) {
  const { type, label } = declaration;
  const options = routeOptionsOf(declaration);

  async function changeable(ledger, recordId) {
    const record = await ownRecord(ledger, type, recordId);
    if (record.userId === null)
      throw new FieldError("id", `A built-in ${label} cannot be changed.`);
    return record;
  }

  app.get(`/${type}`, options.list, (request) =>
    app.readLedger(request.userId, async (ledger) => {
      const after = positionIn(request.query.cursor);
      const { entries, next } = await pageOf(ledger, { type, after, limit: ITEMS_PER_PAGE });
      const own = recordsOf(applyWrites(EMPTY_BOOK, entries), type);
      const items = await shown(ledger, type, after ? own : [...builtInsOf(type), ...own]);
      return { items, next: next && writeCursor(next) };
    }),
  );

  app.post(`/${type}`, options.create, async (request, reply) => {
    const record = await app.writeLedger(request.userId, async (ledger) =>
      shownOne(ledger, type, await createFromBody(ledger, type, request.body)),
    );
    return reply.code(201).send(record);
  });

  app.get(`/${type}/:id`, options.read, (request) =>
    app.readLedger(request.userId, async (ledger) =>
      shownOne(ledger, type, await ownRecord(ledger, type, request.params.id)),
    ),
  );

  app.patch(`/${type}/:id`, options.edit, (request) =>
    app.writeLedger(request.userId, async (ledger) => {
      const record = await changeable(ledger, request.params.id);
      return shownOne(ledger, type, await editFromBody(ledger, type, record, request.body));
    }),
  );

  app.delete(`/${type}/:id`, options.remove, (request) =>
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
