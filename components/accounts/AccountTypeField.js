import { ACCOUNT_KINDS } from "../../constants/accounts.js";
import { ChoiceField } from "../ui";

const OPTIONS = Object.entries(ACCOUNT_KINDS).map(([value, { label }]) => ({ value, label }));

export function AccountTypeField(props) {
  return <ChoiceField segmented label="Type of account" options={OPTIONS} {...props} />;
}
