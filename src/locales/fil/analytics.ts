import type { Translation } from "@/locales/types";

export const analytics: Translation<"analytics"> = {};
