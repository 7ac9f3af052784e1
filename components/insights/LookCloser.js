import { useDeferredValue, useMemo } from "react";
import { openInsight } from "../../hooks/insights";
import { monthName } from "../../utils/dateLabels.js";
import {
  findingText,
  latestMonth,
  merchantsToReview,
  monthForChanges,
  repeatingCosts,
  whatChanged,
} from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { Row, RowGroup } from "../ui";

function teasersOf(book, today, money) {
  const { findings, throughDay, month } = whatChanged(book, monthForChanges(book, today), today);
  const { lines, monthlyCost } = repeatingCosts(book, today).subscriptions;
  const [first] = findings;
  return {
    change: first && `${monthName(month)}: ${findingText(first, throughDay, money).title}`,
    subscriptions:
      lines.length > 0 ? `${lines.length} running, ${money(monthlyCost)} a month` : null,
    toReview: merchantsToReview(book).length,
  };
}

export function LookCloser({ book, today, money, daysNeeded }) {
  // The cards above are drawn first; these lines follow a frame later.
  const settled = useDeferredValue(book, null);
  const teasers = useMemo(
    () => settled && teasersOf(settled, today, money),
    [settled, today, money],
  );
  const { change, subscriptions } = (daysNeeded === 0 && teasers) || {};
  const link = (icon, title, subtitle, page) => (
    <Row {...{ icon, title, subtitle }} onPress={() => openInsight(page)} />
  );
  const month = monthName(latestMonth(book, today));
  return (
    <RowGroup title="Look closer">
      {link("rising", "What changed", change ?? "Against your usual month", "changes")}
      {link("other", "Categories", `Where ${month} went`, "month")}
      {link("clock", "When you spend", "By weekday, payday and hour", "when")}
      {link(
        "subscriptions",
        "Subscriptions",
        subscriptions ?? "What keeps renewing",
        "subscriptions",
      )}
      {teasers?.toReview > 0 &&
        link(
          "tag",
          "Sort out Other",
          `${countOf(teasers.toReview, "merchant")} to place`,
          "review",
        )}
    </RowGroup>
  );
}
