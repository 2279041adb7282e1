import type { Translation } from "@/locales/types";

export const sharing: Translation<"sharing"> = {};
