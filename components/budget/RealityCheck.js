import { memo, useState } from "react";
import { useMoney } from "../../hooks/store";
import { realityCheck } from "../../utils/budget/index.js";
import { monthName } from "../../utils/dateLabels.js";
import { shownChange } from "../../utils/money.js";
import { countOf, listOf } from "../../utils/wording.js";
import { Button, Card, Column, Footnote, Icon, Inline, Section, Text } from "../ui";

const CUTS_SHOWN = 3;

function Finding({ icon, tone = "muted", title, detail, children }) {
  return (
    <Inline gap="md" align="flex-start">
      <Icon name={icon} tone={tone} />
      <Column gap="xs" grow>
        <Text variant="strong">{title}</Text>
        <Footnote>{detail}</Footnote>
        {children}
      </Column>
    </Inline>
  );
}

function ExcessLine({ category, detail, value }) {
  return (
    <Inline accessible yields>
      <Column grow>
        <Text lines={1} variant="label">
          {category.name}
        </Text>
      </Column>
      <Text tabular variant="small" tone="muted">
        {detail}
      </Text>
      <Text tabular variant="label">
        {value}
      </Text>
    </Inline>
  );
}

function Saved({ saved, money }) {
  if (!saved) {
    return (
      <Finding
        icon="clock"
        title="No whole month of income and spending yet"
        detail="Import a statement from the account that you are paid into, to see what you really saved."
      />
    );
  }
  const { months, kept, moved, percent } = saved;
  const title =
    kept < 0
      ? `You spent ${money(-kept)} a month more than came in`
      : `You really saved ${percent ?? 0}%, or ${money(kept)} a month`;
  const when = listOf(months.map(({ month }) => monthName(month)));
  const movement =
    moved < 0
      ? `${money(-moved)} a month came out of savings.`
      : `${moved ? `${money(moved)} a month` : "Nothing"} was moved to savings.`;
  return (
    <Finding icon="savings" title={title} detail={`Income less spending in ${when}. ${movement}`} />
  );
}

function Cuts({ check: { usualSpending, shortfall, cuts, saved }, percent, money }) {
  const [showsAll, setShowsAll] = useState(false);
  if (usualSpending === 0) return null;
  const detail = `You usually spend ${money(usualSpending)} a month.`;
  if (shortfall === 0) {
    // A card alone can show that a percentage is too high, but not that it fits.
    if (!saved) return null;
    return (
      <Finding icon="done" tone="good" title={`${percent}% fits how you spend`} detail={detail} />
    );
  }
  const hidden = showsAll ? 0 : Math.max(0, cuts.length - CUTS_SHOWN);
  return (
    <Finding
      icon="falling"
      tone="warn"
      title={`${percent}% means spending ${money(shortfall)} less`}
      detail={detail}
    >
      {cuts.slice(0, cuts.length - hidden).map(({ category, amount, limit, excess }) => (
        <ExcessLine
          key={category.id}
          category={category}
          detail={`${money(amount)} to ${money(limit)}`}
          value={money(shownChange(amount, limit) || -excess)}
        />
      ))}
      {hidden > 0 && (
        <Button
          small
          variant="quiet"
          icon="down"
          title={`Show ${countOf(hidden, "more category", "more categories")}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Finding>
  );
}

function Bills({ check: { billsExceedSpendable, billsTotal, billsOver }, spendable, money }) {
  if (billsExceedSpendable) {
    return (
      <Finding
        icon="warning"
        tone="bad"
        title="Bills alone are more than all you could spend"
        detail={`They come to ${money(billsTotal)} a month, against ${money(spendable)}.`}
      />
    );
  }
  if (billsOver.length === 0) return null;
  return (
    <Finding
      icon="bills"
      tone="warn"
      title={`Bills alone exceed ${countOf(billsOver.length, "allocation")}`}
      detail="Unless they change, other categories have to make up the difference."
    >
      {billsOver.map(({ category, amount, excess }) => (
        <ExcessLine
          key={category.id}
          category={category}
          detail={`${money(amount)} in bills`}
          value={`${money(excess)} over`}
        />
      ))}
    </Finding>
  );
}

export const RealityCheck = memo(function RealityCheck({ book, today, budget }) {
  const exact = useMoney();
  const money = (amount) => exact(amount, { whole: Math.abs(amount) >= 1_00 || amount === 0 });
  const check = realityCheck(book, today, budget);
  return (
    <Section title="Reality check">
      <Card gap="lg">
        <Saved saved={check.saved} money={money} />
        <Cuts check={check} percent={budget.savingsPercent} money={money} />
        <Bills check={check} spendable={budget.spendable} money={money} />
      </Card>
    </Section>
  );
});
