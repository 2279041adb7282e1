import { Platform } from "react-native";

import { fireEvent, screen } from "@testing-library/react-native";

import { openPickerDialog } from "./device-state";
import { pressButton } from "./launch-app";

/** Picks `instant` in the field `label`, and returns the instants with which the native picker opened. */
export async function pickDateTime(label, instant) {
  const timestamp = instant.getTime();
  if (Platform.OS === "android") {
    openPickerDialog.mockResolvedValueOnce({ action: "dateSetAction", timestamp });
    await pressButton(label);
    const [{ value, maximumDate }] = openPickerDialog.mock.lastCall;
    return { value, maximumDate };
  }
  await pressButton(label);
  const picker = screen.getByTestId("date-time-picker");
  const { date: value, maximumDate } = picker.props;
  await fireEvent(picker, "change", { nativeEvent: { timestamp } });
  expect(screen.getByTestId("date-time-picker").props.date).toBe(timestamp);
  await pressButton("Done");
  return { value, maximumDate };
}
