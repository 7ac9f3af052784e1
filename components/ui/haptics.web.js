/** A browser has no light tick, only a buzz. */
export function hapticTick() {}
