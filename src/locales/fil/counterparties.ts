import type { Translation } from "@/locales/types";

export const counterparties: Translation<"counterparties"> = {};
