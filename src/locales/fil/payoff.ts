import type { Translation } from "@/locales/types";

export const payoff: Translation<"payoff"> = {};
