import type { Translation } from "@/locales/types";

export const onboarding: Translation<"onboarding"> = {
  welcome: {
    title: "Kumusta! Ako si Siloy.",
    message: "Pagaanin natin ang mga due date.",
    benefits: {
      tracking: "Lahat ng bill, hulugan at utang sa iisang lista, kahit offline",
      reminders: "Paalalang tuloy-tuloy hanggang mabayaran",
      household: "I-share ang bayarin sa pamilya, at alamin ang tira sa sweldo",
    },
    start: "Magsimula",
  },
  firstBill: {
    greeting: "Kumusta, {{name}}!",
    unnamedGreeting: "Kumusta!",
    title: "Idagdag ang una mong utang o bayarin",
    message: "Sabihin mo lang kung magkano at kailan. Ako na ang magpapaalala hanggang mabayaran.",
    templates: "O magsimula sa isa rito",
  },
};
