import { ACCOUNT_KINDS } from "../../constants/accounts.js";
import { recordsOf } from "../../utils/records/book.js";
import { validFields } from "../../utils/records/changes.js";
import { useBook, useRecordActions } from "../store";

/** An account left unnamed is called after its type: "Checking", then "Checking 2". */
export function useNewAccount() {
  const { create } = useRecordActions();
  const taken = new Set(recordsOf(useBook(), "linked-accounts").map(({ name }) => name));

  function nameFor(type) {
    const { label } = ACCOUNT_KINDS[type];
    let number = 1;
    while (taken.has(number === 1 ? label : `${label} ${number}`)) number++;
    return number === 1 ? label : `${label} ${number}`;
  }

  const fieldsOf = ({ type, name = "" }) => ({ type, name: name.trim() || nameFor(type) });
  return {
    nameFor,
    check: (values) => validFields("linked-accounts", fieldsOf(values)),
    add: (values) => create("linked-accounts", fieldsOf(values)),
  };
}
