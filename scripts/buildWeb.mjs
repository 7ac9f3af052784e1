import { buildWebIfStale } from "./setUp.mjs";

buildWebIfStale();
