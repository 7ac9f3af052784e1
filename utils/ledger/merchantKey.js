import { foldText } from "../wording.js";

const MOST_REMEMBERED = 20_000;
const keys = new Map();

/** The same for names that differ only in case, accents, spaces or punctuation. */
export function merchantKey(name) {
  let key = keys.get(name);
  if (key === undefined) {
    if (keys.size >= MOST_REMEMBERED) keys.clear();
    key = foldText(name).replace(/[\s!-/:-@[-`{-~’]/g, "") || name;
    keys.set(name, key);
  }
  return key;
}
