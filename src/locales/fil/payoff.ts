import type { Translation } from "@/locales/types";

export const payoff: Translation<"payoff"> = {
  trueCost: {
    title: "Totoong gastos",
    monthlyRate: "{{rate}} kada buwan",
    yearlyRate: "{{simpleRate}} kada taon kung simple, {{compoundRate}} kung compounded",
    rateAbove: "higit {{rate}}",
    received: "Natanggap o cash price",
    total: "Kabuuang babayaran",
    extra: "Kabuuang patong",
  },
  title: "Plano sa pagbabayad",
  extra: "Dagdag kada buwan",
  extraHint:
    "Bukod ito sa mga due mo. Kapag tapos na ang isang utang, ililipat ang hulog nito sa susunod.",
  compare: "Paghambingin",
  strategies: {
    smallest_first: "Unahin ang pinakamaliit",
    costliest_first: "Unahin ang pinakamahal",
    unchanged: "Walang babaguhin",
  },
  debtFree: "Wala nang utang sa",
  never: "Walang katapusan",
  interest: "{{amount}} pang interes",
  noInterest: "Wala nang interes",
  endlessInterest: "Hindi titigil ang interes",
  saving: "{{amount}} ang matitipid kumpara sa walang babaguhin.",
  neverEnds: "Hindi matatapos sa ganitong hulog",
  neverEndsNotice:
    "Sa ganitong hulog, hindi matatapos ang {{names}} kahit {{years}} taon pa. Malaking tulong ang dagdag kada buwan.",
  moreNames: "{{names}} at {{remainingCount}} pa",
  thisMonth: "Bayaran ngayong buwan",
  thisMonthTotal: "Lahat-lahat",
  includesExtra: "Kasama ang {{amount}} na dagdag",
  order: "Sunod-sunod na matatapos",
  notes: {
    installment: "Mas maagang matatapos, pero walang tipid sa interes",
    flat: "Titigil lang ang interes kapag bayad na lahat",
    diminishing: "Bawat dagdag na piso, bawas sa interes",
    card: "Hindi kasama rito ang interes ng card",
    plain: "Walang interes",
  },
  empty: {
    title: "Walang utang na paplanuhin",
    message:
      "Magdagdag ng loan, hulugan o utang para makita kung kailan ito matatapos. Hindi kasama rito ang mga regular na bayarin.",
  },
};
