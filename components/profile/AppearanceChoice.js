import { useAppearance } from "../../hooks/store";
import { Card, RowGroup, Segmented } from "../ui";

const APPEARANCES = [
  { value: "system", label: "System" },
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
];

export function AppearanceChoice() {
  const { appearance, setAppearance } = useAppearance();
  return (
    <RowGroup title="Appearance">
      <Card>
        <Segmented
          label="Appearance"
          options={APPEARANCES}
          value={appearance}
          onChange={setAppearance}
        />
      </Card>
    </RowGroup>
  );
}
