import { strToU8, zipSync } from "fflate";
import { z } from "zod";
import { oneOf } from "../../utils/records/fields.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { csvOf, typesNeededFor } from "./exportTables.js";

const EVERY_TYPE = Object.keys(RECORD_TYPES);
const EXPORT_QUERY = z.object({ type: oneOf([...EVERY_TYPE, "all"]).default("transactions") });

function zipOf(book) {
  const files = EVERY_TYPE.map((type) => [`${type}.csv`, strToU8(csvOf(book, type))]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}

export async function exportRoutes(app) {
  app.get(
    "/export",
    {
      schema: {
        summary: "One record type as CSV, or all of them zipped",
        querystring: EXPORT_QUERY,
      },
    },
    async ({ userId, query: { type } }, reply) => {
      const types = type === "all" ? EVERY_TYPE : typesNeededFor(type);
      const book = await app.readLedger(userId, (ledger) => ledger.load({ types }));
      const [name, contentType, body] =
        type === "all"
          ? ["habit-budget.zip", "application/zip", zipOf(book)]
          : [`${type}.csv`, "text/csv; charset=utf-8", csvOf(book, type)];
      return reply
        .type(contentType)
        .header("content-disposition", `attachment; filename="${name}"`)
        .send(body);
    },
  );
}
