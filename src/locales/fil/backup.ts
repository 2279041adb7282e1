import type { Translation } from "@/locales/types";

export const backup: Translation<"backup"> = {};
