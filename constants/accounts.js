export const ACCOUNT_KINDS = {
  checking: { label: "Checking", icon: "bank" },
  savings: { label: "Savings", icon: "savings" },
  credit: { label: "Credit card", icon: "card" },
};
