import { buildWebIfStale, installIfMissing } from "./setUp.mjs";

installIfMissing();
buildWebIfStale();
await import("../server/main.js");
