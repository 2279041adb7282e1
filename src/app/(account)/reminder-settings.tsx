export { ReminderSettingsScreen as default } from "@/features/reminders/screens/reminder-settings-screen";
