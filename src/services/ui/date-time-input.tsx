import { type ReactElement, type ReactNode, useState } from "react";

import { Keyboard, Platform, Pressable } from "react-native";

import DateTimePicker, {
  DateTimePickerAndroid,
  type IOSNativeProps,
} from "@react-native-community/datetimepicker";

import {
  type CalendarDate,
  toCalendarDate,
  toInstant,
  toLocalDateTime,
} from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";

/** Any day without a daylight-saving transition, on which every time of day exists. */
const TIME_REFERENCE_DATE = "2020-01-15";
const PRESSED_STYLE = { opacity: 0.7 };

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** `YYYY-MM-DD` or `HH:mm` by `mode`; empty when unset. */
  value: string;
  /** `value` as the user reads it. */
  displayText: string;
  maximumDate?: CalendarDate;
  onChange: (value: string) => void;
  /** Shows `picker` across the screen. The iOS picker has a fixed width that a field may lack. */
  presentPicker: (picker: ReactElement) => void;
  /** The field's visible body; pressing it opens the picker. */
  children: ReactNode;
}

/** Holds its own value, because the field that presented it does not render it again. */
function IosPicker(props: IOSNativeProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <DateTimePicker
      {...props}
      display={props.mode === "date" ? "inline" : "spinner"}
      value={value}
      onValueChange={(event, instant) => {
        setValue(instant);
        props.onValueChange?.(event, instant);
      }}
      testID="date-time-picker"
    />
  );
}

/** The platform's picker: a dialog on Android, and a calendar or wheels in a sheet on iOS. */
export function NativeDateTimeInput({
  mode,
  label,
  value,
  displayText,
  maximumDate = LIMITS.lastDate,
  onChange,
  presentPicker,
  children,
}: DateTimeInputProps): ReactElement {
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
    // The iOS picker emits no event for the value that it opens on.
    if (value === "") emitChange(pickerProps.value);
    presentPicker(<IosPicker {...pickerProps} />);
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={displayText}
      onPress={openPicker}
      style={({ pressed }) => pressed && PRESSED_STYLE}
    >
      {children}
    </Pressable>
  );
}
