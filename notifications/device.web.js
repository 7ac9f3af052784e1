import { localNudgeSender } from "./senders.js";

export const nudgeSender = localNudgeSender();
