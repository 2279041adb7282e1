import { toKeyword } from "./vocabulary";

/**
 * Each field's headers, best match first; the first is the one that exports use. A header that
 * several fields list goes to the first of them that has no better column.
 */
const FIELD_HEADERS = {
  name: "Name, pangalan, debt name, bill name, account name, loan name, title, item, bill, bills, bayarin, subscription, particulars, account, description, debt, loan, expense, ano",
  amount:
    "Starting amount, amount, halaga, magkano, amount due, amount owed, total amount, original amount, loan amount, halaga ng utang, price, presyo, cost, amt, total, kabuuan, babayaran, utang, debt, loan, bill, bayarin, principal",
  remaining:
    "Remaining, remaining amount, remaining balance, balance, balanse, outstanding, outstanding balance, current balance, natitira, natitirang utang, kulang",
  paid: "Total paid, amount paid, paid, paid amount, nabayaran, naibayad, bayad na, bayad",
  dueDate:
    "Next due date, due date, takdang petsa, next due, next payment, next payment date, due, due on, date due, deadline, payment due, petsa ng bayad, bayaran sa, kailan, date, petsa",
  payee:
    "Person or company, payee, person name, person, lender, creditor, biller, borrower, owed to, kanino, kay, sino, inutangan, pinagkakautangan",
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
    "Installments, instalments, instalment count, installment count, number of payments, months to pay, bilang ng hulog",
  priorInstallmentCount:
    "Installments paid earlier, instalments paid, installments paid, nabayarang hulog",
  interestRate:
    "Monthly rate (%), monthly interest rate, interest rate per month, porsyento kada buwan",
  interestBasis: "Interest basis",
  scheduledPayment: "Agreed monthly payment",
  principal: "Cash received or price",
  firstDueDate: "First due date",
  statementDate: "Card statement date",
  statementDueDate: "Card statement due date",
  minimumDue: "Card minimum due",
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
/** Identifies the export of payments, whose rows would otherwise be read as debts. */
export const PAYMENT_ID_HEADER = "Siloy payment ID";

const FIELD_KEYWORDS = IMPORT_FIELDS.map(
  (field) => [field, FIELD_HEADERS[field].split(",").map(toKeyword)] as const,
);
const HISTORY_KEYWORD = toKeyword(FIELD_HEADERS.history);
/** Headers that label the names when another column has the amounts. */
const FALLBACK_NAME_KEYWORDS = ["utang", "mgautang"];

export function getFieldHeader(field: ImportField): string {
  return FIELD_HEADERS[field].split(",", 1)[0]!;
}

export function detectMapping(headers: readonly string[]): ColumnMapping {
  const keywords = headers.map(toKeyword);
  // A long history continues in further columns under the same header.
  const mapping = keywords.map((keyword): ImportField | undefined =>
    keyword === HISTORY_KEYWORD ? "history" : undefined,
  );
  for (const [field, candidates] of [
    ...FIELD_KEYWORDS,
    ["name", FALLBACK_NAME_KEYWORDS] as const,
  ]) {
    if (mapping.includes(field)) continue;
    const columnIndex = candidates
      .map((candidate) => keywords.indexOf(candidate))
      .find((index) => index >= 0 && !mapping[index]);
    if (columnIndex !== undefined) mapping[columnIndex] = field;
  }
  return mapping;
}

export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  return (
    (mapping.includes("name") || mapping.includes("payee")) &&
    (mapping.includes("amount") || mapping.includes("remaining"))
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
