import { toKeyword } from "./vocabulary";

/**
 * Each field's headers, best match first; the first is the one that exports use. A header that
 * several fields list goes to the first of them that has no better column.
 */
const FIELD_HEADERS = {
  name: "Name, pangalan, debt name, bill name, account name, loan name, title, item, bill, bills, bayarin, subscription, particulars, account, description, debt, debts, loan, loans, expense, expenses, gastos, gastusin, mga bayarin, monthly bills, credit card, card, ano",
  amount:
    "Starting amount, amount, halaga, magkano, total amount due, amount due, amount owed, amount to pay, total due, total amount, original amount, loan amount, halaga ng utang, price, presyo, cost, amt, total, kabuuan, babayaran, utang, pautang, hiniram, debt, loan, bill, bayarin, principal",
  remaining:
    "Remaining, remaining amount, remaining balance, balance, balanse, outstanding, outstanding balance, current balance, natitira, natitirang utang, natira, tira, kulang, bal",
  paid: "Total paid, amount paid, paid, paid amount, nabayaran, naibayad, binayad, naihulog, partial payment, partial, bayad na, bayad, paid/unpaid, date paid, paid on, settled, done, hulog",
  dueDate:
    "Next due date, due date, takdang petsa, next due, next payment, next payment date, due, due on, date due, deadline, payment due, payment due date, petsa ng bayad, bayaran sa, kailan, date, petsa",
  payee:
    "Person or company, payee, person name, person, lender, creditor, biller, borrower, owed to, kanino, kay, sino, inutangan, pinagkakautangan, utang kay, debtor, nangutang, umutang",
  category: "Category, kategorya",
  type: "Type, uri, klase",
  frequency: "Frequency, payment cycle, billing cycle, cycle, repeat, repeats, how often, dalas",
  direction: "Direction, balance type, direksyon",
  status: "Status, state, katayuan, estado",
  notes:
    "Notes, note, remarks, comment, comments, memo, reason, details, description, tala, mga tala, dahilan, detalye",
  currency: "Currency, currency code, salapi",
  dueDay: "Due day, day of month, takdang araw, araw ng bayad",
  endDate: "End date, cancellation date, maturity, maturity date, hanggang",
  installmentCount:
    "Installments, instalments, instalment count, installment count, number of payments, months to pay, no. of months, months, terms, term, bilang ng hulog",
  priorInstallmentCount:
    "Installments paid earlier, instalments paid, installments paid, months paid, nabayarang hulog",
  interestRate:
    "Monthly rate (%), monthly interest rate, interest rate per month, porsyento kada buwan",
  scheduledPayment:
    "Agreed monthly payment, monthly payment, monthly amortization, amortization, monthly amount, monthly installment, monthly hulog, buwanang hulog, hulog kada buwan, per month, monthly, buwanan",
  minimumDue:
    "Card minimum due, minimum due, minimum amount due, minimum payment, minimum, min due",
  borrowedOn: "Date borrowed, petsa ng utang, kailan inutang, kailan hiniram",
  interestBasis: "Interest basis",
  principal: "Cash received or price",
  firstDueDate: "First due date",
  statementDate: "Card statement date, statement date",
  statementDueDate: "Card statement due date",
  termChanges: "Term changes",
  template: "Template",
  sourceId: "Siloy ID, debt id",
  history: "Siloy history",
};

export type ImportField = keyof typeof FIELD_HEADERS;
/** The field of each column; undefined for a column that is ignored. */
export type ColumnMapping = readonly (ImportField | undefined)[];

const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];
/** The fields that a user can assign. The others occur only in exports. */
export const ASSIGNABLE_FIELDS = IMPORT_FIELDS.slice(0, IMPORT_FIELDS.indexOf("interestBasis"));
/** A row needs one of these. */
export const AMOUNT_FIELDS = ["amount", "remaining", "scheduledPayment"] as const;
/** Identifies the export of payments, whose rows would otherwise be read as debts. */
export const PAYMENT_ID_HEADER = "Siloy payment ID";

const FIELD_KEYWORDS = IMPORT_FIELDS.map(
  (field) => [field, FIELD_HEADERS[field].split(",").map(toKeyword)] as const,
);
const HISTORY_KEYWORD = toKeyword(FIELD_HEADERS.history);
/** Matches the keyword of an unlisted header, for a field that no listed header supplies. */
const FALLBACK_PATTERNS: [ImportField, RegExp][] = [
  ["remaining", /^(?!.*(?:prev|start|begin|open|avail|cash|bank)).*(?:balan[cs]e|natitira)/],
  [
    "amount",
    /^(?!.*(?:paid|bayad|min|interest|tubo|penalty|overdue|next)).*(?:amount|halaga|magkano)/,
  ],
  ["dueDate", /^(?!.*(?:amount|total|min|over|past|days|utang|hiram)).*(?:due(?!s)|kailan|takda)/],
  ["status", /status$/],
  ["name", /^(?:mga)?(?:pa)?utang$|^nameof|name$|^pangalan/],
];

export function getFieldHeader(field: ImportField): string {
  return FIELD_HEADERS[field].split(",", 1)[0]!;
}

export function detectMapping(headers: readonly string[]): ColumnMapping {
  const keywords = headers.map(toKeyword);
  // A long history continues in further columns under the same header.
  const mapping = keywords.map((keyword): ImportField | undefined =>
    keyword === HISTORY_KEYWORD ? "history" : undefined,
  );
  for (const [field, candidates] of FIELD_KEYWORDS) {
    if (mapping.includes(field)) continue;
    const columnIndex = candidates
      .map((candidate) => keywords.indexOf(candidate))
      .find((index) => index >= 0 && !mapping[index]);
    if (columnIndex !== undefined) mapping[columnIndex] = field;
  }
  for (const [field, pattern] of FALLBACK_PATTERNS) {
    const columnIndex = keywords.findIndex(
      (keyword, index) => !mapping[index] && pattern.test(keyword),
    );
    if (columnIndex >= 0 && !mapping.includes(field)) mapping[columnIndex] = field;
  }
  return mapping;
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return (
    (mapping.includes("name") || mapping.includes("payee")) &&
    AMOUNT_FIELDS.some((field) => mapping.includes(field))
  );
}

/** Returns `mapping` with `field` moved to column `columnIndex`. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | undefined,
): ColumnMapping {
  return mapping.map((currentField, index) => {
    if (index === columnIndex) return field;
    return currentField === field ? undefined : currentField;
  });
}
