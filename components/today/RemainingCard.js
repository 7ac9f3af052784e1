import { router } from "expo-router";
import { useState } from "react";
import { useMoney } from "../../hooks/store";
import { useBudget } from "../../hooks/useBudget";
import { SIZE } from "../../src/design";
import { accountBehind } from "../../utils/budget/index.js";
import { shiftDay } from "../../utils/calendar.js";
import { relativeDay } from "../../utils/dateLabels.js";
import { paceFor } from "../../utils/outlook/index.js";
import { countOf } from "../../utils/wording.js";
import { Card, Column, Divider, Icon, Inline, roomNow, ShareRow, Text, Touchable } from "../ui";
import { ArithmeticSheet } from "./ArithmeticSheet";

/** With room, with a narrow screen or large text, and with both. */
const LONGEST_HERO = [9, 7, 0];

/** The day's figure, with the day and the month held against it. */
export function RemainingCard() {
  const { book, today, budget } = useBudget();
  const [isExplaining, setExplaining] = useState(false);
  if (!budget) return null;
  const pace = paceFor(book, today);
  const behind = accountBehind(book, today, shiftDay(today, -1));
  return (
    <Card gap="lg">
      <DailyFigure budget={budget} onPress={() => setExplaining(true)} />
      <Divider />
      <DayBar budget={budget} />
      <MonthBar budget={budget} pace={pace} />
      {pace.earlyBills > 0 && !budget.overspend && <EarlyBillsLine amount={pace.earlyBills} />}
      {behind && <StaleLine {...behind} today={today} />}
      {isExplaining && <ArithmeticSheet budget={budget} onClose={() => setExplaining(false)} />}
    </Card>
  );
}

function DailyFigure({
  budget: { remainingToday, left, overspend, billsStillDue, daysLeft },
  onPress,
}) {
  const money = useMoney();
  const figure = money(remainingToday);
  const { isNarrow, hasLargeText } = roomNow();
  const fits = figure.length <= LONGEST_HERO[isNarrow + hasLargeText];
  const standing = overspend
    ? `${money(overspend)} over budget this month`
    : `${money(left)} left for ${daysLeft === 1 ? "the month's last day" : countOf(daysLeft, "day")}`;
  const caption = billsStillDue ? `${standing}, after bills` : standing;
  return (
    <Touchable
      label={`Remaining today ${figure}. ${caption}. Show how it is worked out`}
      onPress={onPress}
    >
      <Column gap="xxs">
        <Inline spread>
          <Text variant="label" tone="muted">
            Remaining today
          </Text>
          <Icon name="info" tone="muted" size={SIZE.smallIcon} />
        </Inline>
        <Text variant={fits ? "hero" : "metric"}>{figure}</Text>
        <Text tone={overspend ? "bad" : "muted"}>{caption}</Text>
      </Column>
    </Touchable>
  );
}

function DayBar({ budget: { spentToday, morningFigure } }) {
  const money = useMoney();
  const over = spentToday - morningFigure;
  return (
    <ShareRow
      title="Spent today"
      value={money(spentToday)}
      share={spentToday / morningFigure}
      tone={over > 0 ? "warn" : "accent"}
      detail={`Day’s budget of ${money(morningFigure)}`}
      endDetail={over > 0 ? `${money(over)} over` : null}
      onPress={() => router.push("/activities")}
    />
  );
}

function paceWords({ state, lead }, money) {
  return {
    onPace: { tone: "good", endDetail: "On pace" },
    over: { tone: "warn", endDetail: `${money(lead)} over pace` },
    earlyBills: { tone: "accent", endDetail: "On pace without bills" },
    unknown: { tone: "accent" },
  }[state];
}

function MonthBar({ budget: { spentSoFar, spendable, proRata, overspend }, pace }) {
  const money = useMoney();
  return (
    <ShareRow
      title="Spent this month"
      value={money(spentSoFar)}
      share={spentSoFar / spendable}
      mark={proRata / spendable}
      detail={`Budget of ${money(spendable)}`}
      {...(overspend ? { tone: "bad", endDetail: "Over budget" } : paceWords(pace, money))}
      onPress={() => router.push("/budget")}
    />
  );
}

function EarlyBillsLine({ amount }) {
  const money = useMoney();
  return (
    <Caveat
      icon="bills"
      title={`${money(amount)} of that went on bills`}
      detail="Set them aside, and paying early will not count against your pace."
      href="/budget/bills"
    />
  );
}

function StaleLine({ account, through, today }) {
  return (
    <Caveat
      icon="clock"
      tone="warn"
      title={`Data through ${relativeDay(through, today)}`}
      detail={`Newer spending in ${account.name} is missing.`}
      href={`/accounts/${account.id}`}
    />
  );
}

function Caveat({ icon, tone = "muted", title, detail, href }) {
  return (
    <Touchable
      onPress={() => router.push(href)}
      style={{ minHeight: SIZE.target, justifyContent: "center" }}
    >
      <Inline>
        <Icon name={icon} tone={tone} />
        <Column gap="none" grow>
          <Text variant="label">{title}</Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </Column>
        <Icon name="next" tone="muted" size={SIZE.smallIcon} />
      </Inline>
    </Touchable>
  );
}
