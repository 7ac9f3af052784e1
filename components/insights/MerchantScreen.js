import { useMemo, useState } from "react";
import { openRows, useInsightParams, useInsights } from "../../hooks/insights";
import { monthTitle, WEEKDAY_NAMES } from "../../utils/dateLabels.js";
import {
  categoryLabel,
  extentText,
  merchantProfile,
  savingDaysText,
  spentIn,
} from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { Button, EmptyView, Notice, Screen, Tile, Tiles } from "../ui";
import { EvidenceCard } from "./EvidenceCard";
import { MerchantSettings } from "./MerchantSettings";
import { MonthChart } from "./MonthChart";
import { Readout, RowsBehind } from "./parts";

const LATEST_ROWS = 5;
const YEARLY_BASES = {
  pace: "At your usual pace",
  price: "At its current price",
  spent: "Spent in these months",
  soFar: "So far: too early to project",
};

function MonthsCard({ book, today, money, daysNeeded, profile, opensOn }) {
  const [tapped, setTapped] = useState(opensOn);
  const { name: merchant, months } = profile;
  const selected =
    months.find(({ month }) => month === tapped) ??
    months.filter(({ spent }) => spent).at(-1) ??
    months.at(-1);
  const { month, spent, visits } = selected;
  const inBills = spent - spentIn(book, month, today, { merchant, everyday: true });
  const notes = [
    spent !== null && countOf(visits, "visit"),
    inBills !== 0 && inBills !== spent && `${money(inBills)} of it in bills`,
    extentText(selected),
  ];
  return (
    <EvidenceCard
      title="Twelve months"
      subtitle={`${money(profile.spent)} in all`}
      daysNeeded={daysNeeded}
      promise="What you spend here each month, and what that comes to in a year."
    >
      <MonthChart
        {...{ months, money }}
        subject={`Spending at ${merchant}`}
        selectedKey={month}
        onSelect={setTapped}
        height={160}
      />
      <Readout
        testID="merchant-readout"
        title={monthTitle(month)}
        subtitle={notes.filter(Boolean).join(" · ")}
        {...(spent !== null && {
          value: money(spent),
          onPress: () => openRows({ month, merchant }),
        })}
      />
    </EvidenceCard>
  );
}

function Figures({ profile: { visits, average, yearly, weekday, savingDays }, money }) {
  const yearlyCost = money(yearly.amount, { whole: true });
  return (
    <>
      <Tiles>
        <Tile label="Visits" value={visits.toLocaleString("en")} detail="In these months" />
        <Tile
          label="Average"
          value={average === null ? "–" : money(average)}
          detail="For each visit"
        />
        <Tile label="Yearly cost" value={yearlyCost} detail={YEARLY_BASES[yearly.basis]} />
        <Tile
          label="Usual day"
          value={WEEKDAY_NAMES[weekday] ?? "–"}
          detail={weekday === null ? "No day stands out" : "More than any other"}
        />
      </Tiles>
      {savingDays !== null && (
        <Notice
          icon="savings"
          title={`${savingDaysText(savingDays)} of saving`}
          message={`That is how long your savings target takes to put ${yearlyCost} aside.`}
        />
      )}
    </>
  );
}

export function MerchantScreen() {
  const insights = useInsights();
  const { book, today, money, daysNeeded } = insights;
  const { name: wanted = "", month } = useInsightParams();
  const profile = useMemo(
    () => wanted && merchantProfile(book, wanted, today, month),
    [book, wanted, today, month],
  );
  if (!profile || profile.rows.length === 0) {
    return (
      <Screen back="/insights" title={wanted || "Merchant"}>
        <EmptyView
          icon="store"
          title="No spending here in the last 12 months"
          message="It may have been renamed, merged, or moved out of spending."
          actions={
            wanted
              ? [
                  {
                    title: "Search older transactions",
                    onPress: () => openRows({ merchant: wanted }),
                  },
                ]
              : []
          }
        />
      </Screen>
    );
  }
  const { name, categoryId, rows } = profile;
  return (
    <Screen back="/insights" title={name} subtitle={categoryLabel(book, categoryId)}>
      <MonthsCard {...insights} profile={profile} opensOn={month} />
      {daysNeeded === 0 && <Figures {...{ profile, money }} />}
      <RowsBehind title="Latest transactions" rows={rows.slice(0, LATEST_ROWS)} />
      <Button
        variant="secondary"
        icon="list"
        title="See all transactions"
        onPress={() => openRows({ merchant: name })}
      />
      <MerchantSettings {...{ book, name, categoryId }} />
    </Screen>
  );
}
