import { MOOD_NAMES } from "../../constants/checkIns.js";
import { ChoiceField } from "../ui";

const OPTIONS = MOOD_NAMES.map((name, index) => ({
  value: index + 1,
  label: `${index + 1}\n${name}`,
}));

export function MoodField(props) {
  return <ChoiceField segmented label="Mood" options={OPTIONS} {...props} />;
}
