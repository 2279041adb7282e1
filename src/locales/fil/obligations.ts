import type { Translation } from "@/locales/types";

export const obligations: Translation<"obligations"> = {};
