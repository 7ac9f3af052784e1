import { clockTime } from "../../../utils/dateLabels.js";
import { MomentField } from "./MomentField";

/** `value`, `min` and `max` are days. The value is null while it is blank; `optional` offers that. */
export function DateField(props) {
  return <MomentField mode="date" {...props} />;
}

/** `value` is minutes since midnight. */
export function TimeField({ value, onChange, ...props }) {
  function change(time) {
    if (time) onChange(Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5)));
  }
  return <MomentField mode="time" value={clockTime(value)} onChange={change} {...props} />;
}
