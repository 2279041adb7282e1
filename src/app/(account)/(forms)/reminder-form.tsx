import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import {
  type ReminderFormParams,
  ReminderFormScreen,
} from "@/features/reminders/screens/reminder-form-screen";

export default function ReminderFormRoute(): ReactElement {
  return <ReminderFormScreen {...useLocalSearchParams<ReminderFormParams>()} />;
}
