import { installIfMissing, run } from "./setUp.mjs";

installIfMissing();
run("npm run --silent test:node");
run("npm run --silent test:app");
