import { sql } from "kysely";

export async function healthRoutes(app) {
  app.get(
    "/health",
    { config: { withoutSession: true }, schema: { summary: "Whether the server is ready" } },
    async () => {
      await sql`select 1`.execute(app.database.db);
      return { ready: true };
    },
  );
}
