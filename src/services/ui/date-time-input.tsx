import { type ReactElement, type ReactNode, useState } from "react";

import { Keyboard, Platform, Pressable } from "react-native";

import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import {
  type CalendarDate,
  toCalendarDate,
  toInstant,
  toLocalDateTime,
} from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";

/** Any day without a daylight-saving transition, on which every time of day exists. */
const TIME_REFERENCE_DATE = "2020-01-15";

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm` by `mode`; empty when unset. */
  value: string;
  /** `value` as the user reads it. */
  displayText: string;
  maximumDate?: CalendarDate;
  onChange: (value: string) => void;
  /** The field's visible body; pressing it opens the picker. */
  children: ReactNode;
}

/** The platform's picker: a dialog on Android, and inline below the field on iOS. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  displayText,
  maximumDate = LIMITS.lastDate,
  onChange,
  children,
}: DateTimeInputProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isDate = mode === "date";
  const emitChange = (instant: Date): void =>
    onChange(isDate ? toCalendarDate(instant) : toLocalDateTime(instant).slice(11));
  const parseValue = (): Date =>
    isDate ? toInstant(value, "12:00") : toInstant(TIME_REFERENCE_DATE, value);
  const pickerProps = {
    mode,
    value: value === "" ? new Date() : parseValue(),
    onValueChange: (_event: unknown, instant: Date) => emitChange(instant),
    ...(isDate && {
      minimumDate: toInstant(LIMITS.firstDate),
      maximumDate: toInstant(maximumDate, "23:59"),
    }),
  };

  const openPicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") return DateTimePickerAndroid.open(pickerProps);
    // The inline picker emits no event for the value that it opens on.
    if (value === "") emitChange(pickerProps.value);
    setIsExpanded(value === "" || !isExpanded);
  };

  return (
    <>
      <Pressable role="button" aria-label={label} aria-valuetext={displayText} onPress={openPicker}>
        {children}
      </Pressable>
      {isExpanded && value !== "" && (
        <DateTimePicker {...pickerProps} display={isDate ? "inline" : "spinner"} />
      )}
    </>
  );
}
