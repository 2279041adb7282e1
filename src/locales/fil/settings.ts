import type { Translation } from "@/locales/types";

export const settings: Translation<"settings"> = {};
