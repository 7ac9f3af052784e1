// The operator's commands. They read the same settings as the server.
import path from "node:path";
import { countOf } from "../utils/wording.js";
import { runCommand } from "./command.js";
import { openDatabase } from "./database/index.js";
import { SetupError } from "./errors.js";
import { backUp, restore } from "./operations/backups.js";
import { dumpOf } from "./operations/dump.js";
import { loadDump } from "./operations/loadDump.js";
import { rotateMasterKey } from "./operations/rotation.js";
import { readSettings } from "./settings.js";

const USAGE =
  "Use one of: backup FILE, restore FILE, move-to-postgres, rotate-key. With none, habit-based-budgeting starts the server.";

async function withDatabase(settings, options, work) {
  const database = await openDatabase(settings, { version: null, ...options });
  return work(database).finally(database.close);
}

function withExistingDatabase(settings, work) {
  return withDatabase(settings, { mustExist: true }, work);
}

function givenFile(name) {
  if (!name) throw new SetupError("Name the backup file after the command.");
  // npm runs a script in the project's folder, wherever it was typed.
  return path.resolve(process.env.INIT_CWD ?? ".", name);
}

const COMMANDS = {
  async backup(settings, name) {
    const file = givenFile(name);
    await withExistingDatabase(settings, (database) => backUp(database, file));
    return `Backed up to ${file}. It opens only with the master key at ${settings.keyFile}: keep a copy of that somewhere else.`;
  },

  async restore(settings, name) {
    const file = givenFile(name);
    const members = await withDatabase(settings, {}, (database) =>
      restore(database, file, settings.keyFile),
    );
    return `Restored ${countOf(members, "member")}. Everyone signs in again.`;
  },

  async "move-to-postgres"({ databaseUrl, dataDir, keyFile }) {
    if (!databaseUrl)
      throw new SetupError("Set DATABASE_URL to the PostgreSQL database to move to.");
    const members = await withExistingDatabase({ dataDir }, (source) =>
      withDatabase({ databaseUrl }, {}, (target) => loadDump(target, dumpOf(source), { keyFile })),
    );
    return `Copied ${countOf(members, "member")}. Start the server with DATABASE_URL, then delete ${dataDir}.`;
  },

  async "rotate-key"(settings) {
    const members = await withExistingDatabase(settings, (database) =>
      rotateMasterKey(database, settings.keyFile),
    );
    return `The keys of ${countOf(members, "member")} are now under the first key in ${settings.keyFile}. Give every server that file, and keep a copy. Its other lines open older backups.`;
  },
};

await runCommand(async () => {
  const [name, argument] = process.argv.slice(2);
  if (["--help", "-h"].includes(name)) return console.log(USAGE);
  if (!Object.hasOwn(COMMANDS, name)) throw new SetupError(USAGE);
  console.log(await COMMANDS[name](readSettings(process.env), argument));
});
