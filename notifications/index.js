import { nudgeSender } from "./device";
import { nudgeKeeper } from "./scheduler.js";

export { nudgeSender };

export const keepNudges = nudgeKeeper(nudgeSender);
