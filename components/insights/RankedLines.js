import { percentText, pointText } from "../../utils/insights/index.js";
import { countOf } from "../../utils/wording.js";
import { Column, Footnote, ShareRow, useFirstOf } from "../ui";

function detailOf({ spent, share, visits }) {
  if (spent < 0) return "More refunded than spent";
  return [percentText(share), visits > 0 && countOf(visits, "visit")].filter(Boolean).join(" · ");
}

function changeOf({ change }, money) {
  if (change === null) return "";
  if (change === 0) return "No change";
  return money(change, { signed: true, whole: Math.abs(change) >= 100 });
}

/** A ranking of merchants or categories. Bars are drawn against the biggest. */
export function RankedLines({ ranking: { lines, against }, money, startOf, onOpen, note }) {
  const [shown, more] = useFirstOf(lines);
  const comparison = against && `Changes are against ${pointText(against)}.`;
  return (
    <Column gap="lg">
      {shown.map((line) => (
        <ShareRow
          key={line.key}
          testID="ranked-line"
          start={startOf?.(line)}
          title={line.name}
          value={money(line.spent)}
          share={line.share / lines[0].share}
          detail={detailOf(line)}
          endDetail={changeOf(line, money)}
          onPress={() => onOpen(line)}
        />
      ))}
      {more}
      <Footnote>{[note, comparison].filter(Boolean).join(" ")}</Footnote>
    </Column>
  );
}
