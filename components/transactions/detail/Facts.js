import { useState } from "react";
import { MOOD_NAMES } from "../../../constants/checkIns.js";
import { useBook, useProfile, useRecordActions } from "../../../hooks/store";
import { wallClock, weekdayOf } from "../../../utils/calendar.js";
import { clockTime, shortDate, WEEKDAY_NAMES } from "../../../utils/dateLabels.js";
import { linkedCheckIn } from "../../../utils/habits/index.js";
import { findCategory } from "../../../utils/ledger/categories.js";
import { FormSheet, Row, RowGroup, TextField, useRecordForm } from "../../ui";
import { CorrectionPicker } from "../CorrectionPicker";
import { accountLabel } from "../labels";

export function Facts({ row }) {
  const book = useBook();
  const { timezone } = useProfile();
  const [openSheet, setOpenSheet] = useState(null);
  const close = () => setOpenSheet(null);
  const day = `${WEEKDAY_NAMES[weekdayOf(row.date)].slice(0, 3)} ${shortDate(row.date)}`;
  const time = row.timeKnown ? `, ${clockTime(wallClock(row.postedAt, timezone).minutes)}` : "";
  const checkIn = row.type === "expense" && linkedCheckIn(book, row);
  return (
    <>
      <RowGroup>
        <Row
          title="Category"
          value={row.transfer ? "Transfer" : findCategory(book, row.categoryId)?.name}
          valueTone="text"
          onPress={() => setOpenSheet("category")}
        />
        <Row title="Date" value={day + time} />
        <Row title="Account" value={accountLabel(book, row)} />
        {checkIn ? (
          <Row
            title="Mood"
            subtitle={`Checked in at ${clockTime(wallClock(checkIn.at, timezone).minutes)}${checkIn.sample ? " (sample)" : ""}`}
            value={[`${MOOD_NAMES[checkIn.mood - 1]} (${checkIn.mood} of 5)`, ...checkIn.tags].join(
              ", ",
            )}
          />
        ) : null}
        <Row
          title="Note"
          subtitle={row.note}
          value={row.note ? undefined : "Add"}
          onPress={() => setOpenSheet("note")}
        />
        {row.descriptor ? <Row title="Bank’s text" subtitle={row.descriptor} /> : null}
      </RowGroup>
      {openSheet === "category" && <CorrectionPicker row={row} onClose={close} />}
      {openSheet === "note" && <NoteSheet row={row} onClose={close} />}
    </>
  );
}

function NoteSheet({ row, onClose }) {
  const { edit } = useRecordActions();
  const form = useRecordForm({ note: row.note }, (fields) => {
    edit("transactions", row.id, fields);
    onClose();
  });
  return (
    <FormSheet form={form} title={row.merchant} saveTitle="Save note" onClose={onClose}>
      <TextField multiline autoFocus label="Note" {...form.field("note")} />
    </FormSheet>
  );
}
