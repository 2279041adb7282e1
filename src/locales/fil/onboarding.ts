import type { Translation } from "@/locales/types";

export const onboarding: Translation<"onboarding"> = {};
