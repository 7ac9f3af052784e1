import { foldText } from "../wording.js";

const MOST_REMEMBERED = 20_000;
const keys = new Map();

/** The same for names that differ only in case, accents, spaces or punctuation. */
export function merchantKey(name) {
  if (!keys.has(name)) {
    if (keys.size >= MOST_REMEMBERED) keys.clear();
    keys.set(name, foldText(name).replace(/[\s!-/:-@[-`{-~’]/g, "") || name);
  }
  return keys.get(name);
}
