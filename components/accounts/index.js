export { AccountDetail } from "./AccountDetail";
export { AccountGate } from "./AccountGate";
export { AccountList, AccountRows } from "./AccountList";
export { FeedSetup } from "./FeedSetup";
export { FirstAccountChoices } from "./FirstAccountChoices";
export { ImportHelp } from "./ImportHelp";
export { NewAccountForm } from "./NewAccountForm";
