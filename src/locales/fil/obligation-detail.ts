import type { Translation } from "@/locales/types";

export const obligationDetail: Translation<"obligationDetail"> = {};
