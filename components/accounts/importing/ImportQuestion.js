import { useMoney } from "../../../hooks/store";
import { dayOfMonth } from "../../../utils/calendar.js";
import { monthTitle } from "../../../utils/dateLabels.js";
import { toHundredths } from "../../../utils/money.js";
import { Row, RowGroup, Text } from "../../ui";

const REMEMBERED = "The answer is remembered for this account.";

// Each question is put in terms of the member's own file. Options are Row props with a `choice`.
const WORDINGS = {
  dateOrder: ({ choices, readings }) => ({
    options: choices.map((choice) => ({
      choice,
      title: `${dayOfMonth(readings[choice])} ${monthTitle(readings[choice])}`,
      subtitle: choice === "dmy" ? "The day comes first" : "The month comes first",
    })),
  }),
  decimalMark: ({ choices, readings }, { money }) => ({
    options: choices.map((choice) => ({
      choice,
      title: money(toHundredths(readings[choice])),
    })),
  }),
  purchases({ example: { descriptor, amount } }, { money }) {
    const [spent, received] = amount < 0 ? ["negative", "positive"] : ["positive", "negative"];
    const size = money(toHundredths(Math.abs(amount)));
    return {
      question: `Was ${size}${descriptor && ` for "${descriptor}"`} money out or money in?`,
      options: [
        { choice: spent, title: "Money out", subtitle: "A purchase, a fee or a bill" },
        { choice: received, title: "Money in", subtitle: "Pay, a refund or a payment to the card" },
      ],
    };
  },
  statementAccount: ({ choices }) => ({
    options: choices.map((choice) => ({ choice, title: choice })),
    footnote: "You can go on to the others afterwards.",
  }),
  otherAccount: (_, { job }) => ({
    options: [
      { title: "No, choose another file", onPress: job.chooseAnother },
      { choice: "import", title: "Yes, import it here", subtitle: "Such as after a new card" },
    ],
    footnote: "",
  }),
};

export function ImportQuestion({ job }) {
  const money = useMoney();
  const { field, message, details } = job.error;
  const {
    question = message,
    options,
    footnote = REMEMBERED,
  } = WORDINGS[field](details, { money, job });
  return (
    <>
      <Text variant="figure">{question}</Text>
      <RowGroup footnote={footnote}>
        {options.map(({ choice, ...row }) => (
          <Row key={row.title} haptic onPress={() => job.answer({ [field]: choice })} {...row} />
        ))}
      </RowGroup>
    </>
  );
}
