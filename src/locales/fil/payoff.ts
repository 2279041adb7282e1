import type { Translation } from "@/locales/types";

export const payoff: Translation<"payoff"> = {
  trueCost: {
    title: "Totoong gastos",
    monthlyRate: "{{rate}} kada buwan",
    yearlyRate: "{{simpleRate}} kada taon kung simple, {{compoundRate}} kung compounded",
    rateAbove: "higit {{rate}}",
    received: "Natanggap o presyo kung cash",
    total: "Kabuuang babayaran",
    extra: "Kabuuang patong",
  },
  title: "Plano sa pagbayad",
  extra: "Dagdag kada buwan",
  extraHint:
    "Bukod ito sa mga due mo. Kapag tapos na ang isang utang, ililipat ang hulog nito sa susunod.",
  compare: "Ikumpara",
  strategies: {
    smallest_first: "Unahin ang pinakamaliit",
    costliest_first: "Unahin ang pinakamahal",
    unchanged: "Walang babaguhin",
  },
  debtFree: "Kailan matatapos",
  never: "Wala pang petsa",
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
  order: "Alin ang unang matatapos",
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
