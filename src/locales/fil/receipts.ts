import type { Translation } from "@/locales/types";

export const receipts: Translation<"receipts"> = {};
