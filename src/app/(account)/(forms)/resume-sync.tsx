export { ResumeSyncScreen as default } from "@/features/settings/screens/resume-sync-screen";
