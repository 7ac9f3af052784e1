/** The one merchant that all cash machines are named as. */
export const CASH_MACHINE = "ATM";
