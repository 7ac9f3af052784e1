import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from "react";
import { ConfirmDialog } from "./ConfirmDialog";
import { Toast } from "./Toast";

const ActionsContext = createContext(null);
const ShownContext = createContext(null);

/**
 * `if (await confirm({ title, message, confirmTitle, cancelTitle, destructive })) …`
 * Tapping outside, Escape and Android's back button all cancel.
 */
export function useConfirm() {
  return useContext(ActionsContext).confirm;
}

/** `toast("Saved")`, or `toast("Deleted", { title: "Undo", onPress })` with an action. */
export function useToast() {
  return useContext(ActionsContext).toast;
}

/** `raiseToasts(height)` lifts them off the bottom edge, and returns its own undoing. */
export function useRaiseToasts() {
  return useContext(ActionsContext).raiseToasts;
}

export function OverlayProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [toast, setToast] = useState(null);
  const [outlets, setOutlets] = useState([]);
  const [floor, setFloor] = useState(0);
  const asked = useRef(0);

  const actions = useMemo(
    () => ({
      confirm: (wording) =>
        new Promise((answer) =>
          setQuestion({ ...wording, answer, number: ++asked.current }),
        ).finally(() => setQuestion(null)),
      toast: (message, action) => setToast({ message, action }),
      hideToast: () => setToast(null),
      raiseToasts(height) {
        setFloor(height);
        return () => setFloor(0);
      },
      addOutlet(id) {
        setOutlets((ids) => [...ids, id]);
        return () => setOutlets((ids) => ids.filter((other) => other !== id));
      },
    }),
    [],
  );

  return (
    <ActionsContext value={actions}>
      <ShownContext value={{ question, toast, floor, topOutlet: outlets.at(-1) }}>
        {children}
        <OverlayOutlet withToasts />
      </ShownContext>
    </ActionsContext>
  );
}

/** iOS shows a modal only from the topmost one, so each sheet and modal screen has an outlet. */
export function OverlayOutlet({ withToasts }) {
  const id = useId();
  const { addOutlet, hideToast } = useContext(ActionsContext);
  const { question, toast, floor, topOutlet } = useContext(ShownContext);
  useEffect(() => addOutlet(id), [addOutlet, id]);
  return (
    <>
      {withToasts && <Toast toast={toast} floor={floor} onHide={hideToast} />}
      {question && topOutlet === id && <ConfirmDialog key={question.number} {...question} />}
    </>
  );
}
