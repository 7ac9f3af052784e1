import { useRecordActions } from "../../hooks/store";
import { billFrom } from "../../utils/bills/index.js";
import { useToast } from "../ui";

const DONE = { set_aside: "set aside", dismissed: "dismissed" };

/** `answer(repeats, "set_aside" | "dismissed")`, with a toast that can undo it. */
export function useBillAnswers() {
  const { create, remove } = useRecordActions();
  const toast = useToast();
  return function answer(repeats, status) {
    const bills = repeats.map((repeat) => create("bills", billFrom(repeat, status)));
    const subject = bills.length > 1 ? `${bills.length} bills` : bills[0].merchant;
    toast(`${subject} ${DONE[status]}`, {
      title: "Undo",
      onPress: () => bills.forEach(({ id }) => remove("bills", id)),
    });
  };
}
