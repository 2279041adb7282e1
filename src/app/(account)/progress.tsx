export { ProgressScreen as default } from "@/features/analytics/screens/progress-screen";
