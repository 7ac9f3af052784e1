import { useMoney } from "../../hooks/store";
import { Tile, Tiles } from "../ui";

/** Money in and out, both in positive hundredths. */
export function FlowTiles({ moneyIn, moneyOut, period }) {
  const money = useMoney();
  return (
    <Tiles>
      <Tile
        label="Money in"
        value={money(moneyIn)}
        detail={period}
        tone={moneyIn > 0 ? "good" : "text"}
      />
      <Tile label="Money out" value={money(moneyOut)} detail={period} />
    </Tiles>
  );
}
