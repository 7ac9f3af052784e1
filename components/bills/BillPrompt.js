import { router } from "expo-router";
import { useBook, useMoney, useToday } from "../../hooks/store";
import { billOfferFor, billQuestion } from "../../utils/outlook/index.js";
import { Notice } from "../ui";
import { useBillAnswers } from "./useBillAnswers";

/** One question for all the detected bills that this month has yet to count, or nothing. */
export function BillPrompt() {
  const today = useToday();
  const money = useMoney();
  const answer = useBillAnswers();
  const offer = billOfferFor(useBook(), today);
  if (!offer) return null;
  const { repeats } = offer;
  const accept = { haptic: true, onPress: () => answer(repeats, "set_aside") };
  const actions =
    repeats.length > 1
      ? [
          { title: "Set all aside", ...accept },
          { title: "Choose", label: "Choose bills", onPress: () => router.push("/budget/bills") },
        ]
      : [
          { title: "Set aside", ...accept },
          { title: "Not a bill", onPress: () => answer(repeats, "dismissed") },
        ];
  return <Notice icon="bills" message={billQuestion(offer, today, money)} actions={actions} />;
}
