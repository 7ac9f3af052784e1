import { BusyOverlay, Icon, Notice, Row, RowGroup, Screen } from "../../components/ui";
import { useExport } from "../../hooks/member";
import { capitalised } from "../../utils/wording.js";

export default function ExportRoute() {
  const { kinds, busy, error, save } = useExport();
  const download = (type) => ({
    chevron: false,
    end: <Icon name="download" tone="muted" />,
    onPress: () => save(type),
  });
  const others = kinds.filter(({ type, count }) => type !== "transactions" && count > 0);
  return (
    <Screen
      title="Export your data"
      subtitle="CSV files that open in any spreadsheet"
      back="/profile"
    >
      <Notice tone="bad" message={error} />
      <RowGroup footnote="Exported files are not encrypted. Keep them somewhere private.">
        <Row
          icon="list"
          title="Transactions"
          subtitle="One CSV, with categories and notes"
          {...download("transactions")}
        />
        <Row
          icon="archive"
          title="Everything"
          subtitle="A zip with one CSV for each kind of record"
          {...download("all")}
        />
      </RowGroup>
      <RowGroup title="One kind at a time">
        {others.map(({ type, count }) => (
          <Row
            key={type}
            title={capitalised(type.replace(/-(?!ins$)/g, " "))}
            value={count.toLocaleString("en")}
            {...download(type)}
          />
        ))}
      </RowGroup>
      <BusyOverlay visible={busy} message="Preparing your export" />
    </Screen>
  );
}
