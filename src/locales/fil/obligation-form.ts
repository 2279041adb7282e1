import type { Translation } from "@/locales/types";

export const obligationForm: Translation<"obligationForm"> = {};
