import { rememberRecent } from "../remember.js";
import { foldText } from "../wording.js";

/** The same for names that differ only in case, accents, spaces or punctuation. */
export const merchantKey = rememberRecent(
  (name) => foldText(name).replace(/[\s!-/:-@[-`{-~’]/g, "") || name,
);
