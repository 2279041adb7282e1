import { compareStrings } from "@/domain/compare-strings";
import { compareSameDayRows, listEffectiveRows, sortRows } from "@/domain/ledger/rows";
import type { ObligationItem } from "@/domain/ledger/summary";
import { memoize } from "@/domain/memoize";
import type { Centavos } from "@/domain/money";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Payment } from "@/domain/schemas/payment";
import { sortByDate } from "@/domain/sort-by-date";

import { type ImportField, PAYMENT_ID_HEADER, getFieldHeader } from "./columns";
import { countHistoryCells, formatHistory, formatTermChanges } from "./list-cells";
import {
  BASIS_VOCABULARY,
  CATEGORY_VOCABULARY,
  DIRECTION_VOCABULARY,
  FREQUENCY_VOCABULARY,
  STATUS_VOCABULARY,
  TEMPLATE_VOCABULARY,
  TYPE_VOCABULARY,
} from "./vocabulary";
import { type CsvCell, encodeCsv, formatPesos } from "./write-csv";

export interface ExportSource {
  userId: string;
  userName: string;
  items: readonly ObligationItem[];
  getHistory(obligationId: string): { payments: readonly Payment[] };
  describeMethod(method: string): string;
}

type GetCell = (obligation: Obligation, summary: ObligationItem["summary"]) => CsvCell;

const KIND_LABELS = { payment: "Payment", waiver: "Waived", charge: "Charge", void: undefined };

const formatOptionalPesos = (amount: Centavos | undefined): CsvCell =>
  amount === undefined ? undefined : formatPesos(amount);
const formatDirection = ({ balanceType = "payable" }: Obligation): string =>
  DIRECTION_VOCABULARY.getLabel(balanceType);
const defineColumn = (field: ImportField, getCell: GetCell): [string, GetCell] => [
  getFieldHeader(field),
  getCell,
];

const OBLIGATION_COLUMNS: [header: string, getCell: GetCell][] = [
  defineColumn("name", ({ name }) => name),
  defineColumn("payee", ({ payee }) => payee),
  defineColumn("direction", formatDirection),
  defineColumn("remaining", (_, { remainingAmount }) => formatPesos(remainingAmount)),
  defineColumn("dueDate", (_, { nextDue }) => nextDue?.date),
  ["Next due amount", (_, { nextDue }) => formatOptionalPesos(nextDue?.amount)],
  ["Overdue amount", (_, { overdueAmount }) => formatPesos(overdueAmount)],
  defineColumn("paid", (_, { totalPaidAmount }) => formatPesos(totalPaidAmount)),
  defineColumn("status", (_, { status }) => STATUS_VOCABULARY.getLabel(status)),
  defineColumn("category", ({ category }) => CATEGORY_VOCABULARY.getLabel(category)),
  defineColumn("type", ({ type }) => TYPE_VOCABULARY.getLabel(type)),
  defineColumn("notes", ({ notes }) => notes),
  defineColumn("currency", () => "PHP"),
  defineColumn("amount", ({ startBalance }) => formatPesos(startBalance)),
  defineColumn("firstDueDate", ({ dueDate }) => dueDate),
  defineColumn("dueDay", ({ dueDate, dueDay }) => dueDate && dueDay),
  defineColumn(
    "frequency",
    ({ frequency }) => frequency && FREQUENCY_VOCABULARY.getLabel(frequency),
  ),
  defineColumn("endDate", ({ endDate }) => endDate),
  defineColumn("installmentCount", ({ installmentCount }) => installmentCount),
  defineColumn("priorInstallmentCount", ({ priorInstallmentCount }) => priorInstallmentCount),
  defineColumn("interestRate", ({ interestRatePct }) => interestRatePct),
  defineColumn(
    "interestBasis",
    ({ interestBasis: basis }) => basis && BASIS_VOCABULARY.getLabel(basis),
  ),
  defineColumn("scheduledPayment", (terms) => formatOptionalPesos(terms.scheduledPaymentAmount)),
  defineColumn("principal", ({ principal }) => formatOptionalPesos(principal)),
  defineColumn("statementDate", ({ statement }) => statement?.issuedOn),
  defineColumn("statementDueDate", ({ statement }) => statement?.dueDate),
  defineColumn("minimumDue", ({ statement }) => formatOptionalPesos(statement?.minimumDue)),
  defineColumn("termChanges", ({ termChanges = [] }) => formatTermChanges(termChanges)),
  defineColumn(
    "template",
    ({ templateId }) => templateId && TEMPLATE_VOCABULARY.getLabel(templateId),
  ),
  defineColumn("sourceId", ({ id }) => id),
];

/** Returns a CSV file of the user's own obligations, oldest first, which the importer reads back. */
export function exportObligations({ userId, items, getHistory }: ExportSource): Uint8Array {
  const entries = items
    .filter(({ obligation }) => obligation.ownerId === userId)
    .sort(
      ({ obligation: left }, { obligation: right }) =>
        left.createdAt - right.createdAt || compareStrings(left.name, right.name),
    )
    .map((item) => ({
      item,
      payments: listEffectiveRows(getHistory(item.obligation.id).payments),
    }));
  const longestRowCount = entries.reduce(
    (count, { payments }) => Math.max(count, payments.length),
    1,
  );
  const headers = Array.from(
    { length: OBLIGATION_COLUMNS.length + countHistoryCells(longestRowCount) },
    (_, index) => OBLIGATION_COLUMNS[index]?.[0] ?? getFieldHeader("history"),
  );
  const cellGetters = OBLIGATION_COLUMNS.map(([, getCell]) => getCell);
  return encodeCsv(headers, entries, ({ item: { obligation, summary }, payments }) => {
    const row = cellGetters
      .map((getCell) => getCell(obligation, summary))
      .concat(formatHistory(sortRows(payments)));
    return headers.map((_, index) => row[index]);
  });
}

/** Returns a CSV file of the rows in effect on the user's obligations, and the user's on shared ones. */
export function exportPayments(source: ExportSource): Uint8Array {
  const { userId, userName, items, getHistory } = source;
  const describeMethod = memoize(source.describeMethod);
  const columns: Record<string, (payment: Payment, obligation: Obligation) => CsvCell> = {
    Date: ({ paidOn }) => paidOn,
    [getFieldHeader("name")]: (_, { name }) => name,
    [getFieldHeader("payee")]: (_, { payee }) => payee,
    [getFieldHeader("direction")]: (_, obligation) => formatDirection(obligation),
    Kind: ({ kind }) => KIND_LABELS[kind],
    Amount: ({ amount }) => formatPesos(amount),
    Currency: () => "PHP",
    Method: ({ method }) => method && describeMethod(method),
    Note: ({ note }) => note,
    "Recorded by": ({ recordedBy }, { memberNames }) =>
      recordedBy === userId ? userName : memberNames?.[recordedBy],
    [getFieldHeader("sourceId")]: ({ obligationId }) => obligationId,
    [PAYMENT_ID_HEADER]: ({ id }) => id,
  };
  const cellGetters = Object.values(columns);
  const entries = items.flatMap(({ obligation }) =>
    listEffectiveRows(getHistory(obligation.id).payments)
      .filter(({ recordedBy }) => obligation.ownerId === userId || recordedBy === userId)
      .map((payment) => ({ payment, obligation })),
  );
  const sortedEntries = sortByDate(
    entries,
    ({ payment }) => payment.paidOn,
    (left, right) => compareSameDayRows(left.payment, right.payment),
  );
  return encodeCsv(Object.keys(columns), sortedEntries, ({ payment, obligation }) =>
    cellGetters.map((getCell) => getCell(payment, obligation)),
  );
}
