export { ImportExportScreen as default } from "@/features/import-export/screens/import-export-screen";
