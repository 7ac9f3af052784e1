import { promisify } from "node:util";
import { zip } from "fflate";
import { z } from "zod";
import { HOUR_MS } from "../../utils/durations.js";
import { oneOf } from "../../utils/records/fields.js";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { countAttempt } from "../auth/limits.js";
import { csvOf, typesNeededFor } from "./exportTables.js";

const EVERY_TYPE = Object.keys(RECORD_TYPES);
const EXPORTS_PER_MEMBER = [{ kind: "export", most: 120, period: HOUR_MS }];
const EXPORT_QUERY = z.object({ type: oneOf([...EVERY_TYPE, "all"]).default("transactions") });

async function zipOf(book) {
  const files = {};
  for (const type of EVERY_TYPE) files[`${type}.csv`] = await csvOf(book, type);
  return Buffer.from(await promisify(zip)(files, { level: 1 }));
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
      await countAttempt(app, userId, EXPORTS_PER_MEMBER);
      const types = type === "all" ? EVERY_TYPE : typesNeededFor(type);
      const book = await app.readLedger(userId, (ledger) => ledger.load({ types }));
      const [name, contentType, body] =
        type === "all"
          ? ["habit-budget.zip", "application/zip", await zipOf(book)]
          : [`${type}.csv`, "text/csv; charset=utf-8", await csvOf(book, type)];
      return reply
        .type(contentType)
        .header("content-disposition", `attachment; filename="${name}"`)
        .send(body);
    },
  );
}
