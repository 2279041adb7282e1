import type { Translation } from "@/locales/types";

export const counterparties: Translation<"counterparties"> = {
  title: "Mga tao",
  search: "Maghanap ng pangalan",
  position: {
    receivableAmount: "Utang sa iyo",
    owedAmount: "Utang mo",
    hint: "Kasama rito ang utang mo kapag nakalagay kung kanino ito babayaran.",
  },
  groups: {
    receivable: "May utang sa iyo",
    unnamed: "Pautang na walang pangalan",
    payable: "May utang ka sa kanila",
    even: "Kwits na",
  },
  net: {
    receivable: "Lumalabas na utang sa iyo",
    payable: "Lumalabas na utang mo",
    even: "Kwits na",
  },
  row: {
    mutual: "Utang niya {{receivable}} · utang mo {{owed}}",
    several: "{{name}} at {{otherCount}} pa",
    nothingOpen: "Walang aktibo",
  },
  empty: {
    title: "Wala pang tao rito",
    message:
      "Ilagay sa utang kung sino ang nagpahiram o nanghiram, at dito lalabas ang lahat ng sa inyo.",
  },
  noMatch: {
    title: "Walang ganyang pangalan",
    message: "Tingnan ang spelling, o subukan ang mas maikling pangalan.",
  },
  person: {
    open: "Lahat ng kay {{name}}",
    addAnother: "Magdagdag pa",
    debts: "Mga utang at bayarin",
    payments: "Mga bayad",
    monthPayments: "Mga bayad sa {{month}}",
    noPayments: "Dito lalabas ang mga bayaran ninyo.",
    missingTitle: "Walang nakalista sa pangalang ito",
    missingMessage: "Baka nabura na ang mga utang, o nailipat sa ibang pangalan.",
    showAll: "Tingnan lahat",
  },
  message: {
    language: "Wika ng mensahe",
    hint: "Walang kusang ipinapadala ang Siloy. Ikaw ang pipili kung saan ito pupunta.",
    copy: "Kopyahin",
    share: "I-share",
    copied: "Nakopya na",
    failed: "Hindi gumana. Pindutin nang matagal ang text para makopya.",
  },
  followUp: {
    action: "Gumawa ng follow-up",
    title: "Magalang na follow-up",
    settled: "Wala nang sisingilin",
    greeting: "Hi {{name}}! Kumusta po?",
    unnamedGreeting: "Hi! Kumusta po?",
    balance: "Paalala lang po sana sa natitirang {{amount}}.",
    overdue: {
      full: "Noong {{date}} po ang due nito.",
      partial: "{{amount}} na po ang due mula noong {{date}}.",
    },
    upcoming: {
      full: "Sa {{date}} po ang due nito.",
      partial: "{{amount}} po ang susunod na bayad, sa {{date}}.",
    },
    closing: "Pasabi na lang po kung kailan ninyo kaya. Maraming salamat!",
  },
  statement: {
    action: "Magpadala ng statement",
    title: "Statement",
    payee: { payable: "Kanino magbabayad: {{name}}", receivable: "Nanghiram: {{name}}" },
    asOf: "Statement hanggang {{date}}",
    lines: {
      opening: "Panimulang balanse",
      broughtForward: "Dating balanse",
      bill: "Bill",
      interest: "Interes",
      charge: "Idinagdag",
      payment: "Bayad",
      waiver: "Ibinawas",
    },
    totalPaid: "Naitalang bayad",
    balance: "Balanse",
    overpaid: "Sobrang bayad",
    payoff: "Kasama ang interes ngayong araw",
    overdue: "Kulang mula {{date}}",
    nextDue: "Due sa {{date}}",
  },
};
