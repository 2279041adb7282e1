import type { Category, Frequency, ObligationType, TemplateId } from "@/domain/schemas/obligation";
import { normalizeText } from "@/domain/search-text";

const MAXIMUM_KEYWORD_LENGTH = 80;

/** Folds case and accents, and drops punctuation, spaces and a bracketed remark such as `(PHP)`. */
export function toKeyword(text: string): string {
  return normalizeText(text.slice(0, MAXIMUM_KEYWORD_LENGTH)).replace(
    /[([].*?[)\]]|[^a-z0-9]/g,
    "",
  );
}

export interface Vocabulary<Value> {
  findValue(text: string): Value | undefined;
  /** Returns the first spelling of `value`, which is the one that exports use. */
  getLabel(value: Value): string;
}

/** `spellings` gives each value's comma-separated spellings. */
export function createVocabulary<Value extends string>(
  spellings: Record<Value, string>,
): Vocabulary<Value> {
  const valuesByKeyword = new Map<string, Value>();
  for (const value of Object.keys(spellings) as Value[]) {
    for (const spelling of spellings[value].split(","))
      valuesByKeyword.set(toKeyword(spelling), value);
  }
  return {
    findValue: (text) => (text ? valuesByKeyword.get(toKeyword(text)) : undefined),
    getLabel: (value) => spellings[value].split(",", 1)[0]!,
  };
}

export const TYPE_VOCABULARY = createVocabulary<ObligationType>({
  one_time: "One-time, once, isang beses",
  recurring: "Recurring bill, recurring, monthly bill, regular na bayarin",
  installment: "Installments, installment, instalments, instalment, hulugan, hinuhulugan",
  monthly_interest: "Monthly interest, may buwanang tubo",
});

export const CATEGORY_VOCABULARY = createVocabulary<Category>({
  personal_loan: "Personal loan, personal, family, friend, utang, pautang, personal na utang",
  loan: "Loan, loans, bank loan, car loan, salary loan, housing loan, mortgage, sangla",
  credit_card: "Credit card, credit cards, card, cc",
  utility:
    "Utility, utilities, bayarin sa bahay, electricity, kuryente, water, tubig, internet, wifi",
  subscription: "Subscription, subscriptions, streaming, entertainment, music, gaming",
  installment: "Installment, installments, instalment, instalments, hulugan",
  other: "Other, iba pa",
});

export const TEMPLATE_VOCABULARY = createVocabulary<TemplateId>({
  electricity: "Electricity, kuryente, ilaw",
  water: "Water, tubig",
  internet: "Internet, wifi",
  rent: "Rent, upa, renta",
  tuition: "Tuition, matrikula",
  insurance: "Insurance",
  subscription: "Subscription",
  credit_card: "Credit card",
  hulugan: "Hulugan",
  government_loan: "Government loan, SSS loan, Pag-IBIG loan, GSIS loan",
  five_six: "Five-six, 5-6",
  sangla: "Sangla",
  paluwagan: "Paluwagan",
  utang: "Utang",
  pautang: "Pautang",
});

export const FREQUENCY_VOCABULARY = createVocabulary<Frequency | "once">({
  once: "Once, one-time, never, no, isang beses, minsan",
  daily: "Daily, day, every day, every 1 day, araw-araw, arawan",
  weekly: "Weekly, week, every week, every 1 week, every 7 days, lingguhan, linggo-linggo",
  semi_monthly: "Twice a month, semi-monthly, kinsenas, kinsenas katapusan",
  monthly:
    "Monthly, month, every month, every 1 month, per month, buwanan, buwan-buwan, kada buwan",
  quarterly: "Quarterly, quarter, every quarter, every 3 months, kada 3 buwan",
  yearly:
    "Yearly, year, annual, annually, every year, every 1 year, every 12 months, taunan, taon-taon",
});

export const DIRECTION_VOCABULARY = createVocabulary({
  payable: "I owe, I owe them, payable, borrowed, utang, utang ko, hiniram",
  receivable: "Owed to me, they owe me, owes me, receivable, lent, pautang, pinautang, pinahiram",
});

export const BASIS_VOCABULARY = createVocabulary({ flat: "Flat", diminishing: "Diminishing" });

export const STATUS_VOCABULARY = createVocabulary({
  active: "Active",
  overdue: "Overdue",
  paid: "Paid, fully paid, paid off, settled, cleared, closed, complete, completed, done, bayad, bayad na, nabayaran na, tapos, tapos na",
  archived: "Archived, disabled, inactive, cancelled, canceled",
});
