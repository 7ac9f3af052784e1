import { useMemo, useState } from "react";
import { openInsight, openRows, useMonthPage } from "../../hooks/insights";
import {
  billsLeftOutText,
  categoryLabel,
  merchantRanking,
  monthNotes,
  spentIn,
} from "../../utils/insights/index.js";
import { Screen } from "../ui";
import { MonthBreakdown } from "./MonthBreakdown";
import { EverydaySwitch } from "./parts";

/** A month's merchants: all of them, or those of one category. */
export function MerchantsScreen() {
  const page = useMonthPage();
  const { book, today, money, month, stepper, subtitle, categoryId, accountId } = page;
  const [everyday, setEveryday] = useState(page.everyday);
  const scope = useMemo(
    () => ({ categoryId, accountId, everyday }),
    [categoryId, accountId, everyday],
  );
  const ranking = useMemo(
    () => merchantRanking(book, month, today, scope),
    [book, month, today, scope],
  );
  const inBills = spentIn(book, month, today, { categoryId, accountId }) - ranking.total;
  const isNarrowed = categoryId || accountId;
  return (
    <Screen
      back="/insights"
      title={categoryId ? categoryLabel(book, categoryId) : "Merchants"}
      subtitle={subtitle}
    >
      <MonthBreakdown
        {...{ stepper, ranking, money }}
        notes={monthNotes(book, month, today, scope, money)}
        controls={!categoryId && <EverydaySwitch value={everyday} onChange={setEveryday} />}
        note={billsLeftOutText(inBills, money)}
        onOpen={({ name }) =>
          isNarrowed
            ? openRows({ month, ...scope, merchant: name })
            : openInsight("merchant", { name, month })
        }
        onOpenAll={() => openRows({ month, ...scope })}
      />
    </Screen>
  );
}
