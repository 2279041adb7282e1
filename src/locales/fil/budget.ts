import type { Translation } from "@/locales/types";

export const budget: Translation<"budget"> = {};
