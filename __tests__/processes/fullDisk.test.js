import fs from "node:fs/promises";
import path from "node:path";
import { POSTGRES_URL } from "../../test/databases.js";
import { canMountDisk, mountDisk } from "../../test/faults/smallDisk.js";
import { faultsAfter, startWorkload, statementOf } from "../../test/faults/workload.js";
import { plainUser, startPostgres } from "../../test/postgres.js";
import { createInstallation, eventually } from "../../test/serverProcess.js";

// A table cannot grow, at once or within an import. With the most, a new log file does not fit.
const BYTES_LEFT = [0, 700_000, 15_000_000];
const user = POSTGRES_URL ? plainUser() : {};

(canMountDisk(user) ? describe : describe.skip)("on a disk that fills", () => {
  let disk, postgres, installation, server;
  beforeAll(async () => {
    disk = await mountDisk(user);
    postgres = POSTGRES_URL ? await startPostgres(disk.folder) : undefined;
    installation = await createInstallation(postgres?.url);
    installation.env.DATA_DIR = disk.folder;
    server = await installation.start();
  });
  afterAll(async () => {
    // A step that fails must not leave the disk's shell running, or Jest would never end.
    await installation?.remove().catch(() => {});
    await postgres?.stop().catch(() => {});
    await disk?.remove();
  });

  // Either database stops when it cannot write its log, and is started again as an operator would.
  async function isServing() {
    await postgres?.start().catch(() => {});
    if (server.hasEnded()) {
      expect(await server.ended).toEqual({ status: 1, output: expect.stringMatching(/disk full/) });
      server = await installation.start();
    }
    return server.request(null, "GET", "/health").then(
      ({ ok }) => ok,
      () => false,
    );
  }

  test.each(BYTES_LEFT)(
    "with %d bytes left, no acknowledged write is lost and work goes on once there is room",
    async (bytes) => {
      const workload = await startWorkload(server);
      await eventually(() => workload.told.synced.length > 0);
      await disk.fill(bytes);
      await workload.stopped;

      await disk.makeRoom();
      await eventually(isServing);
      expect(await faultsAfter(workload, server)).toEqual([]);
    },
  );

  (POSTGRES_URL ? test.skip : test)("a start or a backup with no room says so", async () => {
    const noRoom = { status: 1, output: expect.stringMatching(/^.*(no space left|disk full)/i) };
    const folder = path.join(disk.folder, "more");
    await fs.mkdir(folder);
    const { call } = await server.onboard();
    const { id } = await call("POST", "/linked-accounts", { name: "Main", type: "checking" });
    await call("POST", `/linked-accounts/${id}/statements`, statementOf(5000));
    await server.signal("SIGTERM");

    await disk.fill(0);
    expect(await installation.boot().ended).toEqual(noRoom);
    expect(await installation.boot({ DATA_DIR: folder }).ended).toEqual(noRoom);
    await disk.makeRoom();
    await disk.fill(100_000);
    expect(await installation.operate(["backup", path.join(folder, "backup.gz")])).toEqual(noRoom);
    expect(await fs.readdir(folder)).toEqual([]);
  });
});
