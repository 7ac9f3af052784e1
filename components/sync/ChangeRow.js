import { useMoney } from "../../hooks/store";
import { RECORD_TYPES } from "../../utils/records/index.js";
import { Row } from "../ui";

const VERBS = { create: "Saved", edit: "Edited", delete: "Deleted" };

export function ChangeRow({ change: { type, action, fields, whole }, reason }) {
  const money = useMoney();
  const { name, merchant, amount } = whole ?? fields;
  return (
    <Row
      title={`${VERBS[action]} ${RECORD_TYPES[type].label}`}
      subtitle={[merchant ?? name, reason].filter(Boolean).join(" · ")}
      value={typeof amount === "number" ? money(amount) : undefined}
    />
  );
}
