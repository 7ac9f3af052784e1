export { useAccount, useAccountList } from "./useAccounts";
export { useBankRequest } from "./useBankRequest";
export { useFeedKey } from "./useFeedKey";
export { useNewAccount } from "./useNewAccount";
export { useSampleBank } from "./useSampleBank";
export { useStatementImport } from "./useStatementImport";
