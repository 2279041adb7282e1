import type { Translation } from "@/locales/types";

export const premium: Translation<"premium"> = {};
