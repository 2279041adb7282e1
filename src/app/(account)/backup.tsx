export { BackupScreen as default } from "@/features/backup/screens/backup-screen";
