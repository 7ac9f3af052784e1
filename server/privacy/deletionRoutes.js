import { enterScope } from "../database/rowSecurity.js";
import { tablesOf } from "../database/tables.js";

// Tables are found by their columns, so one that is added later cannot be forgotten.
async function purge(db, tables, column, scope) {
  await enterScope(db, scope);
  for (const { name } of tables.filter(({ columns }) => columns.includes(column))) {
    await db.deleteFrom(name).where(column, "=", scope).execute();
  }
}

export async function deletionRoutes(app) {
  app.delete(
    "/account",
    { schema: { summary: "Delete the member, their key and every row of theirs" } },
    ({ userId }) =>
      app.writeLedger(userId, async ({ db, member }) => {
        const tables = await tablesOf(db);
        await purge(db, tables, "subject", member.row.email_id);
        await purge(db, tables, "subject", userId);
        await purge(db, tables.toReversed(), "user_id", userId);
        return { deleted: true };
      }),
  );
}
