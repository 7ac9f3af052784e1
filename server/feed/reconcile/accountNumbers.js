const ACCOUNT_NUMBER = new RegExp(
  [
    // An IBAN, a card's number in groups, and a long number with dashes.
    /\b[A-Z]{2}\d{2}(?: ?[A-Z\d]{4}){1,2}(?: ?\d{4}){2,5}(?: ?\d{1,3})?\b/,
    /\b\d{4}(?: \d{4,6}){2,3}\b/,
    /\b\d(?:-?\d){11,}/,
    // Short numbers are mostly stores and cheques, unless the words before say otherwise.
    /(?<=\b(?:acc(?:oun)?t|a\/c|checking|chk|savings|sav|konto|to|from)[ .:#]{0,3})\d(?:-?\d){5,}/,
    /\d{8,}/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "gi",
);

/** Cuts whatever could be an account's number to its last four digits. */
export function withoutAccountNumbers(text) {
  return text.replace(ACCOUNT_NUMBER, (number) => `••${number.replace(/\W/g, "").slice(-4)}`);
}

/** Some banks build a row's id from the account's number. Such an id is swapped for `disguise(id)`. */
export function withSafeIds({ rows, mask }, disguise) {
  if (!mask) return rows;
  const holdsNumber = new RegExp(`\\d{2}${mask}`);
  return rows.map((row) =>
    holdsNumber.test(row.externalId) ? { ...row, externalId: disguise(row.externalId) } : row,
  );
}
