import { useMemo, useState } from "react";
import { openInsight } from "../../hooks/insights";
import { monthOf, shiftMonth } from "../../utils/calendar.js";
import { monthName } from "../../utils/dateLabels.js";
import {
  billsLeftOutText,
  latestMonth,
  merchantRanking,
  monthExtent,
  periodText,
  spentIn,
} from "../../utils/insights/index.js";
import { Button, Text } from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { CardLink, EverydaySwitch } from "./parts";
import { RankedLines } from "./RankedLines";

const TOP = 5;

export function TopMerchantsCard({ book, today, money, daysNeeded }) {
  const [everyday, setEveryday] = useState(true);
  const month = latestMonth(book, today);
  const ranking = useMemo(
    () => merchantRanking(book, month, today, { everyday, limit: TOP }),
    [book, month, today, everyday],
  );
  const before = shiftMonth(month, -1);
  const isEarly =
    month === monthOf(today) && ranking.count < TOP && spentIn(book, before, today) > 0;
  const note = billsLeftOutText(spentIn(book, month, today) - ranking.total, money);
  const seeAll = (each) => () => openInsight("merchants", { month: each, everyday });
  return (
    <EvidenceCard
      title="Top merchants"
      subtitle={periodText(month, monthExtent(book, month, today))}
      action={<CardLink title="See all" label="See all merchants" onPress={seeAll(month)} />}
      daysNeeded={daysNeeded}
      promise="The five places where most of your month goes."
    >
      <EverydaySwitch value={everyday} onChange={setEveryday} />
      {ranking.count === 0 && (
        <Text tone="muted">
          No {everyday ? "everyday " : ""}spending in {monthName(month)}.
        </Text>
      )}
      <RankedLines
        {...{ ranking, money, note }}
        onOpen={({ name }) => openInsight("merchant", { name, month })}
      />
      {isEarly && (
        <Button variant="secondary" title={`See ${monthName(before)}`} onPress={seeAll(before)} />
      )}
    </EvidenceCard>
  );
}
