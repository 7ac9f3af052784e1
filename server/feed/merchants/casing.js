const SMALL_WORDS = new Set(
  "and of the for to at on in by from de del della di da do du des la le les et y e und am im der van von".split(
    " ",
  ),
);
const SHORT_WORDS = /^(?:[aeiou][hlmnprstxz]|[b-df-hj-z][aeiouy]|st|mr|mrs|dr|mt)$/;

function capitalise(part) {
  return part.charAt(0).toUpperCase() + part.slice(1);
}

function caseWord({ text, key }, index) {
  const lower = text.toLowerCase();
  if (index > 0 && SMALL_WORDS.has(key)) return lower;
  if (/^\d+(?:st|nd|rd|th)$/.test(lower)) return lower;
  const isInitials = /^[a-z]{1,2}$|^[b-df-hj-np-tv-xz]+$/.test(key) && !SHORT_WORDS.test(key);
  if (isInitials && !lower.includes("'")) return text.toUpperCase();
  return lower
    .replace(/[\p{L}'’]+/gu, capitalise)
    .replace(/^(Mc|[ODL]['’])(\p{L}{3,})/u, (_, prefix, rest) => prefix + capitalise(rest));
}

/** Joins words into a name. Case that somebody chose stays; all upper or all lower is retyped. */
export function displayName(words) {
  const text = words.map((word) => word.text).join(" ");
  const isOneCase = text === text.toUpperCase() || text === text.toLowerCase();
  return isOneCase ? words.map(caseWord).join(" ") : text;
}
