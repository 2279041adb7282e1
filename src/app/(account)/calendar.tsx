export { CalendarScreen as default } from "@/features/analytics/screens/calendar-screen";
