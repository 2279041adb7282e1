import type { Translation } from "@/locales/types";

export const home: Translation<"home"> = {};
