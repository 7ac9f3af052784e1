// Puts the web build into the package, for `npm pack` and for installs from a git URL. npm also runs
// this after installing inside a checkout, where `npm start` builds when it needs to.
import path from "node:path";
import { buildWebIfStale, ROOT } from "./setUp.mjs";

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
if (["pack", "publish"].includes(command) || path.relative(ROOT, project) !== "") buildWebIfStale();
