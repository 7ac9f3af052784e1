import { useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { createRecord, editRecord, removeRecord } from "../../storage/edits.js";
import { appearanceChosen } from "../../storage/slices/device.js";
import { refusalsDismissed } from "../../storage/slices/outbox.js";

/** Each takes effect at once, also offline, or throws a FieldError. */
export function useRecordActions() {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      create: (type, fields) => dispatch(createRecord(type, fields)),
      edit: (type, id, fields) => dispatch(editRecord(type, id, fields)),
      remove: (type, id, fields) => dispatch(removeRecord(type, id, fields)),
    }),
    [dispatch],
  );
}

export function useDismissRefusals() {
  const dispatch = useDispatch();
  return () => dispatch(refusalsDismissed());
}

export function useAppearance() {
  const dispatch = useDispatch();
  const appearance = useSelector((state) => state.preferences.appearance);
  return { appearance, setAppearance: (choice) => dispatch(appearanceChosen(choice)) };
}
