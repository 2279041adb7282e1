import type { Translation } from "@/locales/types";

export const inbox: Translation<"inbox"> = {};
