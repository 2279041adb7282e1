import type { Translation } from "@/locales/types";

export const pinLock: Translation<"pinLock"> = {};
