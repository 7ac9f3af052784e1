import { POSTGRES_URL, runOnce } from "../../test/databases.js";
import { faultsAfter, startWorkload } from "../../test/faults/workload.js";
import { startPostgres } from "../../test/postgres.js";
import { createInstallation, eventually } from "../../test/serverProcess.js";

// These crash their database server, so they start one of their own.
(POSTGRES_URL ? describe : describe.skip)("on PostgreSQL", () => {
  let postgres, installation, server;
  beforeAll(async () => {
    postgres = await startPostgres();
    installation = await createInstallation(postgres.superuserUrl);
    server = await installation.start();
  });
  afterAll(() => installation.remove().finally(postgres.stop));

  test("a crash under load is answered with errors, and the server carries on after it", async () => {
    const workload = await startWorkload(server);
    await eventually(() => workload.told.imported.length > 0);
    await postgres.crash();
    await workload.stopped;
    expect(await server.request(null, "GET", "/health")).toMatchObject({
      status: 500,
      body: { message: "The server had a problem. Try again in a moment." },
    });

    await postgres.start();
    expect(await faultsAfter(workload, server)).toEqual([]);
  });

  test("given a superuser, the server works as a role that row-level security binds", async () => {
    const { rows } = await runOnce(
      installation.env.DATABASE_URL,
      `select rolsuper or rolbypassrls as unbound from pg_class join pg_roles on relowner = pg_roles.oid
       where relname = 'records'`,
    );
    expect(rows).toEqual([{ unbound: false }]);
  });

  test("a database that cannot be reached at the start is named", async () => {
    const wrong = Object.assign(new URL(installation.env.DATABASE_URL), { password: "wrong" });
    expect(await installation.boot({ DATABASE_URL: wrong.href }).ended).toEqual({
      status: 1,
      output: expect.stringMatching(/^DATABASE_URL cannot be reached: password/),
    });
  });
});
