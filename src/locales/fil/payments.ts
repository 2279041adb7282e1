import type { Translation } from "@/locales/types";

export const payments: Translation<"payments"> = {};
