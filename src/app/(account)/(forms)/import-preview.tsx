export { ImportPreviewScreen as default } from "@/features/import-export/screens/import-preview-screen";
