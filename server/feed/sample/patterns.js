// The sample member's ways, at US prices. Amounts are in whole units, and hours are local.

/** `rise` is `[months after the start, new amount]`, and `swing` varies the amount by that share. */
export const MONTHLY = [
  {
    account: "checking",
    day: 1,
    text: "BRIGHTWATER LABS PAYROLL PPD",
    amount: 2085,
    rise: [7, 2190],
  },
  {
    account: "checking",
    day: 15,
    text: "BRIGHTWATER LABS PAYROLL PPD",
    amount: 2085,
    rise: [7, 2190],
  },
  { account: "checking", day: 2, text: "ACH DEBIT LARKSPUR APARTMENTS RENT", amount: -1395 },
  {
    account: "checking",
    day: 9,
    text: "ACH DEBIT CITY POWER & LIGHT ELECTRIC",
    amount: -88,
    swing: 0.3,
  },
  { account: "checking", day: 12, text: "XFINITY 800-934-6489 PA", amount: -65 },
  { account: "checking", day: 19, text: "T-MOBILE AUTOPAY 800-937-8997", amount: -55 },
  { account: "checking", day: 24, text: "GEICO *AUTO 800-841-3000 DC", amount: -112.4 },
  { account: "checking", day: 17, text: "PLANET FITNESS 0418 MADISON WI", amount: -24.99 },
  {
    account: "credit",
    day: 6,
    text: "NETFLIX.COM 866-579-7172 CA",
    amount: -15.49,
    rise: [11, -17.99],
  },
  { account: "credit", day: 14, text: "SPOTIFY USA 877-778-1161 NY", amount: -11.99 },
  { account: "credit", day: 27, text: "APPLE.COM/BILL 866-712-7753 CA", amount: -2.99 },
  { account: "savings", day: 31, text: "INTEREST PAID", amount: 16, swing: 0.15 },
];

export const SAVINGS_MOVE = {
  day: 3,
  amount: 450,
  from: "ONLINE TRANSFER TO SAVINGS XXXXXX7730",
  to: "ONLINE TRANSFER FROM CHECKING XXXXXX4821",
};

export const CARD_PAYMENT = {
  day: 20,
  from: "CREDIT CARD PAYMENT XXXXXX1956",
  to: "PAYMENT - THANK YOU",
};

/** `chance` is for a weekday and for a day of the weekend. The first texts are the likeliest. */
export const PURCHASES = [
  {
    account: "credit",
    chance: [0.62, 0.3],
    hours: [7, 10],
    amounts: [3.6, 7.8],
    texts: [
      "STARBUCKS STORE 02291 MADISON WI",
      "SQ *JUNIPER COFFEE ROASTERS",
      "DUNKIN #341907 Q35",
    ],
  },
  {
    account: "checking",
    chance: [0.14, 0.55],
    hours: [10, 20],
    amounts: [22, 135],
    texts: ["TRADER JOE'S #712 MADISON WI", "ALDI 64031 MADISON WI", "WHOLEFDS MAD 10214"],
  },
  {
    account: "credit",
    chance: [0.28, 0.08],
    hours: [12.1, 14],
    amounts: [10, 19],
    texts: ["CHIPOTLE 1187 MADISON WI", "PANERA BREAD #601242", "TST* NOODLE HOUSE MADISON WI"],
  },
  {
    account: "credit",
    chance: [0.03, 0.4],
    hours: [18, 21],
    amounts: [26, 78],
    texts: ["TST* OSTERIA LUME MADISON WI", "SQ *GOLDEN LOTUS SUSHI", "THE COPPER TAP BAR & GRILL"],
  },
  {
    account: "checking",
    chance: [0.09, 0.12],
    hours: [8, 19],
    amounts: [30, 52],
    texts: ["SHELL OIL 5744 MADISON WI", "CHEVRON 0093 MIDDLETON WI"],
  },
  {
    account: "credit",
    chance: [0.03, 0.2],
    hours: [19, 23],
    amounts: [9, 31],
    texts: ["UBER *TRIP HELP.UBER.COM CA", "LYFT *RIDE 855-865-9553 CA"],
  },
  {
    account: "credit",
    chance: [0.2, 0.3],
    hours: [21.5, 23.95],
    amounts: [12, 110],
    refunded: 0.1,
    texts: ["AMZN MKTP US*2K41T7 AMZN.COM/BILL WA", "ETSY.COM 718-855-7955 NY", "EBAY O*14-093"],
  },
  {
    account: "credit",
    chance: [0.1, 0.16],
    hours: [21, 23.9],
    amounts: [21, 44],
    texts: ["DOORDASH*DOORDASH 855-973-1040 CA"],
  },
  {
    account: "credit",
    chance: [0.03, 0.2],
    hours: [11, 18],
    amounts: [18, 140],
    refunded: 0.12,
    texts: ["TARGET 1060 MADISON WI", "UNIQLO USA 0207", "IKEA OAK CREEK WI"],
  },
  {
    account: "credit",
    chance: [0.02, 0.2],
    hours: [15, 22],
    amounts: [13, 65],
    texts: ["AMC THEATRES 4410 ONLINE KS", "STEAMGAMES.COM 425-952-2985 WA", "TICKETMASTER CA"],
  },
  {
    account: "checking",
    chance: [0.06, 0.05],
    hours: [9, 19],
    amounts: [7, 48],
    texts: ["WALGREENS #3343 MADISON WI", "CVS/PHARMACY #04930"],
  },
  {
    account: "credit",
    chance: [0.008, 0.02],
    hours: [19, 23],
    amounts: [170, 460],
    texts: ["DELTA AIR LINES ATLANTA GA", "AIRBNB * HM4T2 AIRBNB.COM CA"],
  },
];

/** Pending when the bank is linked. It posts with a tip, under another id. */
export const HELD_MEAL = { text: "TST* OSTERIA LUME MADISON WI", amount: -42.5, withTip: -51 };

export const SAMPLE_ACCOUNTS = [
  { type: "checking", name: "Sample Checking", mask: "4821", opening: 2400 },
  { type: "savings", name: "Sample Savings", mask: "7730", opening: 3800 },
  { type: "credit", name: "Sample Card", mask: "1956", opening: 0 },
];

/** Roughly what a dollar's worth of daily life costs. Currencies near 1 are left out. */
export const PRICE_LEVELS = {
  ...{ AED: 3, BRL: 2.5, CLP: 400, CNY: 3.5, CZK: 13, DKK: 6.5, EGP: 8, HKD: 6, HUF: 180 },
  ...{ ILS: 3.5, INR: 20, ISK: 140, JPY: 100, KES: 40, MXN: 10, MYR: 1.5, NGN: 200, NOK: 9 },
  ...{ PHP: 19, PLN: 2, RON: 2, SAR: 2, SEK: 8.5, THB: 11, TRY: 15, TWD: 14, UAH: 10, ZAR: 7.5 },
  ...{ AUD: 1.4, CAD: 1.2, NZD: 1.5, EUR: 0.8, GBP: 0.7 },
};
