import { Row, RowGroup, Screen } from "../../components/ui";
import { useStage } from "../../hooks/store";

const PARENTS = { ready: "/profile", onboarding: "/onboarding" };

const SECTIONS = {
  "What is stored": [
    [
      "user",
      "You",
      "Your email, name, time zone and currency, and the devices that are signed in.",
    ],
    [
      "list",
      "Your records",
      "Transactions, budgets, goals, habits and check-ins. With sleep connected, the minutes that you slept each night.",
    ],
    [
      "bank",
      "Your bank accounts",
      "A name, the last four digits and a balance. Never a full number, a bank password or the file that you imported.",
    ],
  ],
  "How it is protected": [
    [
      "phone",
      "On this device",
      "Saved data is encrypted with a key that never leaves the device. Signing out erases it.",
    ],
    [
      "lock",
      "On the server",
      "Each record is encrypted with a key of your own, and travels over an encrypted connection. The server can open your records to work on them, so you trust whoever runs it.",
    ],
    [
      "shield",
      "Your mailbox is the key",
      "Anyone who can read your email can sign in as you. Protect it well.",
    ],
  ],
  "Your choices": [
    [
      "hidden",
      "Never sold",
      "There are no adverts or trackers, and nothing is shared with anyone.",
    ],
    [
      "trash",
      "Yours to take or delete",
      "Export everything at any time. Deleting your account erases your records and their key at once.",
    ],
  ],
};

export default function PrivacyRoute() {
  const parent = PARENTS[useStage()] ?? "/sign-in";
  return (
    <Screen title="Privacy" subtitle="What is stored, and how it is protected" back={parent}>
      {Object.entries(SECTIONS).map(([heading, points]) => (
        <RowGroup key={heading} title={heading}>
          {points.map(([icon, title, text]) => (
            <Row key={title} icon={icon} title={title} subtitle={text} />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
