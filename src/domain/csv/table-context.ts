import type { ImportField } from "./columns";
import type { RowFormat } from "./row-reader";
import { createVocabulary, toKeyword } from "./vocabulary";

/** What the rows below a title or heading are. */
export type Section = "payable" | "receivable" | "income";
/** Whether an amount is a whole debt or is owed in each period. */
export type AmountKind = "total" | "periodic";

const SECTION_VOCABULARY = createVocabulary<Section>({
  payable:
    "Utang, debts, loans, payables, I owe, bills, bayarin, babayaran, expenses, gastos, gastusin, utilities, subscriptions, credit cards, others",
  receivable:
    "Pautang, pinautang, pinahiram, may utang, may utang sa akin, may utang sakin, utang sa akin, utang sakin, singilin, sisingilin, receivable, receivables, collectibles, owed to me, who owes me, lent, money lent, borrowers",
  income: "Income, kita, money in",
});
const SECTION_FILLER_PATTERN =
  /\b(?:mga|lista(?:han)?|list|ng|of|my|our|ko|namin|monthly|20[2-9]\d)\b/gi;
const BORROWER_HEADER_PATTERN = /borrower|debtor|nangutang|umutang/;
const DEBT_HEADER_PATTERN = /utang|debt|loan|principal|original|lender|creditor|borrow|hiniram/;
const BILL_HEADER_PATTERN = /bill|bayarin|subscription|expense|gast[ou]s/;

export function getHeaderKeyword({ headers, mapping }: RowFormat, field: ImportField): string {
  return toKeyword(headers[mapping.indexOf(field)] ?? "");
}

/** Returns the section that `text` starts, such as `receivable` for "Mga pautang ko 2027". */
export function findSection(text: string): Section | undefined {
  return SECTION_VOCABULARY.findValue(text.replace(SECTION_FILLER_PATTERN, ""));
}

export function findTableSection(titles: readonly string[], format: RowFormat): Section {
  const nameHeader = getHeaderKeyword(format, "name") || getHeaderKeyword(format, "payee");
  const isReceivable =
    BORROWER_HEADER_PATTERN.test(nameHeader) ||
    `${nameHeader} ${getHeaderKeyword(format, "amount")}`.includes("pautang");
  return isReceivable ? "receivable" : (titles.map(findSection).find(Boolean) ?? "payable");
}

export function hasDebtAmountHeader(format: RowFormat): boolean {
  return DEBT_HEADER_PATTERN.test(getHeaderKeyword(format, "amount"));
}

/** Returns the kind that the headers imply: "Loan amount" is a total, and "Bill" is periodic. */
export function findAmountKind(format: RowFormat): AmountKind | undefined {
  for (const field of ["amount", "name", "payee"] as const) {
    const keyword = getHeaderKeyword(format, field);
    if (DEBT_HEADER_PATTERN.test(keyword)) return "total";
    if (BILL_HEADER_PATTERN.test(keyword)) return "periodic";
  }
  return undefined;
}
