import type { Translation } from "@/locales/types";

export const reminders: Translation<"reminders"> = {};
