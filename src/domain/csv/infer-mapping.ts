import type { CalendarDate } from "@/domain/calendar-date";

import { classifyRows } from "./classify-rows";
import { type ColumnMapping, type ImportField, assignColumn, detectMapping } from "./columns";
import { DATE_ORDERS, findMonth, parseDate } from "./parse-date";
import { parseDuePhrase } from "./read-due";
import { type RowFormat, RowReader } from "./row-reader";
import type { Table } from "./split-tables";
import { findAmountKind, getHeaderKeyword } from "./table-context";
import { toKeyword } from "./vocabulary";

const TOTAL_HEADER_PATTERN = /^(?:total(?:amount|due|utang)?|kabuuan)$/;
const SURCHARGE_HEADER_PATTERN = /^(?:interest|interes|tubo|patong|penalty|multa)$/;
const SCHEDULE_FIELDS: ColumnMapping = [
  "frequency",
  "installmentCount",
  "interestRate",
  "scheduledPayment",
];

/** Returns whether each balance is the previous row's, plus or minus the row's own amount. */
function hasRunningBalance(allRows: readonly RowReader[]): boolean {
  const roles = classifyRows(allRows, "payable");
  const entries = allRows.flatMap((row, index) => {
    const balance = row.findAmount("remaining");
    if (balance === undefined || roles[index] === "ignored") return [];
    return { balance, change: (row.findAmount("amount") ?? 0) - (row.findAmount("paid") ?? 0) };
  });
  const laterEntries = entries.slice(1);
  return (
    laterEntries.filter(({ balance, change }) => change !== 0 && balance !== change).length > 1 &&
    laterEntries.every(
      ({ balance, change }, index) =>
        balance === change || Math.abs(balance - entries[index]!.balance) === Math.abs(change),
    )
  );
}

/** Returns whether the table is a log: a bare "Date" before the amounts, with no date after today. */
function isDatedLog(rows: readonly RowReader[], format: RowFormat): boolean {
  const { mapping, today } = format;
  const dateIndex = mapping.indexOf("dueDate");
  const isPastDate = (cell: string): boolean =>
    DATE_ORDERS.some((dateOrder) => {
      const result = parseDate(cell, { today, dateOrder });
      return result.ok && result.date <= today;
    });
  return (
    ["date", "petsa"].includes(getHeaderKeyword(format, "dueDate")) &&
    dateIndex < mapping.indexOf("amount") &&
    findAmountKind(format) !== "periodic" &&
    !SCHEDULE_FIELDS.some((field) => mapping.includes(field)) &&
    rows.every((row) => !row.getCell("dueDate") || isPastDate(row.getCell("dueDate")))
  );
}

/** Returns whether a "Hulog" column has the payment per period, rather than the amount paid. */
function isHulogPeriodic(rows: readonly RowReader[], format: RowFormat): boolean {
  const isPeriodic = (row: RowReader): boolean => {
    const payment = row.findAmount("paid");
    if (!payment || row.findAmount("amount") === payment + (row.findAmount("remaining") ?? 0))
      return false;
    const due = parseDuePhrase(row.getCell("dueDate") || row.getCell("dueDay"), format.today);
    return !!(due?.isRelative || row.getCell("frequency") || row.getCell("installmentCount"));
  };
  return (
    getHeaderKeyword(format, "paid") === "hulog" &&
    !format.mapping.includes("scheduledPayment") &&
    rows.some(isPeriodic)
  );
}

/** Returns the mapping that the headers suggest, corrected by the other columns and the values. */
export function inferMapping({ headers, rows }: Table, today: CalendarDate): ColumnMapping {
  let mapping = detectMapping(headers);
  if (mapping.includes("sourceId")) return mapping;
  const format = { headers, mapping, today };
  const readers = rows.map(({ cells }) => new RowReader(cells, format));
  const replaceField = (field: ImportField, replacement?: ImportField): void => {
    mapping = assignColumn(mapping, mapping.indexOf(field), replacement);
  };

  const keywords = headers.map(toKeyword);
  const totalIndex = keywords.findIndex((keyword) => TOTAL_HEADER_PATTERN.test(keyword));
  // With a column per month, the total is a history of bills and not an amount that is owed.
  if (keywords.filter((keyword) => findMonth(keyword.replace(/\d/g, ""))).length > 1) {
    if (mapping[totalIndex] === "amount") replaceField("amount");
  } else if (totalIndex >= 0 && keywords.some((keyword) => SURCHARGE_HEADER_PATTERN.test(keyword)))
    mapping = assignColumn(mapping, totalIndex, "amount");
  // "Monthly?" and "Terms" can also head a column of words.
  for (const field of ["scheduledPayment", "installmentCount"] as const)
    if (!readers.some((row) => /\d/.test(row.getCell(field)))) replaceField(field);
  if (isHulogPeriodic(readers, format)) replaceField("paid", "scheduledPayment");
  if (mapping.includes("remaining") && hasRunningBalance(readers)) replaceField("remaining");
  if (isDatedLog(readers, format)) replaceField("dueDate", "borrowedOn");
  return mapping;
}

/** Returns the mapping of a later `table`, with the reassignments that `firstMapping` has. */
export function transferMapping(
  firstHeaders: readonly string[],
  firstMapping: ColumnMapping,
  table: Table,
  today: CalendarDate,
): ColumnMapping {
  if (table.headers.join() === firstHeaders.join()) return firstMapping;
  return detectMapping(firstHeaders).reduce(
    (mapping, detectedField, firstIndex) => {
      const index = table.headers.indexOf(firstHeaders[firstIndex]!);
      const field = firstMapping[firstIndex];
      return index < 0 || field === detectedField ? mapping : assignColumn(mapping, index, field);
    },
    inferMapping(table, today),
  );
}
