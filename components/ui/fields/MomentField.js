import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { useScheme } from "../../../context/theme";
import { shortDate } from "../../../utils/dateLabels.js";
import { Button } from "../Button";
import { Column } from "../layout";
import { FieldButton } from "./Field";

const MODES = {
  date: { pattern: "yyyy-MM-dd", icon: "calendar", show: shortDate, iosDisplay: "inline" },
  time: { pattern: "HH:mm", icon: "clock", show: (time) => time, iosDisplay: "spinner" },
};

/** The phone's own picker, for a value written as "2026-03-04" or "21:05". */
export function MomentField({ mode, value, onChange, min, max, optional, ...field }) {
  const [isOpen, setOpen] = useState(false);
  const scheme = useScheme();
  const { pattern, icon, show, iosDisplay } = MODES[mode];
  const toDate = (text) => (text ? parse(text, pattern, new Date()) : undefined);
  const picker = {
    mode,
    value: toDate(value) ?? new Date(),
    minimumDate: toDate(min),
    maximumDate: toDate(max),
    onValueChange: (_, date) => onChange(format(date, pattern)),
  };

  function toggle() {
    Keyboard.dismiss();
    // As a component, Android's dialog would lose the member's choice at each render.
    if (Platform.OS === "android") DateTimePickerAndroid.open(picker);
    else setOpen(!isOpen);
  }

  return (
    <Column gap="xs" grow={field.grow}>
      <FieldButton
        {...field}
        grow={false}
        text={value && show(value)}
        endIcon={icon}
        onPress={toggle}
      />
      {isOpen && <DateTimePicker {...picker} display={iosDisplay} themeVariant={scheme} />}
      {optional && value ? (
        <Button small variant="quiet" title={`Clear ${mode}`} onPress={() => onChange(null)} />
      ) : null}
    </Column>
  );
}
