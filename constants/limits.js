export const LIMITS = {
  /** In hundredths. One record's amount stays below this; totals may pass it. */
  amount: 100_000_000,
  nameLength: 60,
  noteLength: 500,
  descriptorLength: 300,
  splitParts: 20,
  changesPerSync: 200,
  statementMegabytes: 20,
  savingsPercent: 80,
};

/** The budget reads this many months, the current one included. They load first on a cold start. */
export const HISTORY_MONTHS = 14;
