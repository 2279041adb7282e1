import type { Translation } from "@/locales/types";

export const help: Translation<"help"> = {};
