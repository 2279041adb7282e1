import type { Translation } from "@/locales/types";

export const importExport: Translation<"importExport"> = {};
