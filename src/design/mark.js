/** The app's mark on a 100-point square: a coin with the saved share lifted out. */
export const MARK = {
  spent: "M47 53V21A32 32 0 1 0 79 53Z",
  saved: "M55 45V15A30 30 0 0 1 85 45Z",
};
