import type { Translation } from "@/locales/types";

export const earn: Translation<"earn"> = {};
