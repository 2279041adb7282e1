import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import type { LedgerFigures, LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import type { ObligationInput } from "@/domain/obligations/obligation-input";

import { type ColumnMapping, type ImportField, detectMapping, hasRequiredColumns } from "./columns";
import { ImportError, type ImportIssue, getImportIssue } from "./import-error";
import { type DateOrder, inferDateOrder, parseDate } from "./parse-date";
import { type ParsedTerms, parseTerms } from "./parse-terms";
import type { Sheet } from "./read-sheet";
import { RowReader } from "./row-reader";
import {
  CATEGORY_VOCABULARY,
  DIRECTION_VOCABULARY,
  TEMPLATE_VOCABULARY,
  toKeyword,
} from "./vocabulary";

const DATE_FIELDS: readonly (ImportField | undefined)[] = [
  "dueDate",
  "firstDueDate",
  "endDate",
  "statementDate",
  "statementDueDate",
];
const TOTAL_PREFIX_PATTERN = /^\W{0,9}(?:(?:grand|sub)\W?)?(?:totals?|kabuuang?|sum(?!\())\b/i;
const TOTAL_KEYWORD_PATTERN =
  /^(?:grand|sub)?(?:totals?|kabuuang?|sum)(?:ng)?(?:amount|balance|dues?|owed|debts?|bills|utang|halaga|bayarin|lahat)?$/;
/** Two cells, joined by a line break, that an unquoted thousands separator has made of one amount. */
const SPLIT_AMOUNT_PATTERN = /^\D{0,4}\d{1,3}\n\d{3}(?:\.\d\d?)?$/m;

export interface ImportRow
  extends Omit<ParsedTerms, "terms">, Pick<LedgerFigures, "remainingAmount" | "nextDue"> {
  line: number;
  fields: ObligationInput & LedgerTerms;
  /** The row's id in the app that exported it. */
  sourceId: string | undefined;
}

export interface ParseOptions {
  today: CalendarDate;
  /** Defaults to the mapping that the headers suggest. */
  mapping?: ColumnMapping;
  /** Defaults to the order that the sheet's other dates prove. */
  dateOrder?: DateOrder;
}

export interface ParsedSheet {
  rows: ImportRow[];
  errors: ImportIssue[];
  /** A date whose day and month the sheet itself leaves open. */
  ambiguousDate?: string;
}

function assertAligned(cells: readonly string[], columnCount: number): void {
  if (cells.length <= columnCount) return;
  if (cells.slice(columnCount).some(Boolean) || SPLIT_AMOUNT_PATTERN.test(cells.join("\n")))
    throw new ImportError({ code: "extra_cells", value: cells.join(",") });
}

/** Throws for a row that could be a total or a debt, such as an undated "Total January". */
function isTotalRow(row: RowReader, cells: readonly string[]): boolean {
  const name = row.getCell("name") || row.getCell("payee");
  const labels = name ? [name, cells.find(Boolean)!] : cells;
  const label = labels.find((cell) => TOTAL_PREFIX_PATTERN.test(cell));
  if (!label || row.getCell("sourceId")) return false;
  const isTotalLabel = TOTAL_KEYWORD_PATTERN.test(toKeyword(label));
  const hasDueDate = row.getCell("dueDate") !== "";
  if (isTotalLabel !== hasDueDate) return isTotalLabel;
  throw new ImportError({ code: "possible_total", value: label });
}

/** Names a row that has only a payee, adding a short note: "Kuya (Medicine)". */
function deriveName(payee: string, notes: string | undefined): string {
  const name = `${payee} (${notes})`;
  return notes && name.length <= LIMITS.nameLength && !name.includes("\n") ? name : payee;
}

function parseRow(row: RowReader, line: number, today: CalendarDate): ImportRow {
  const payee = row.readText("payee", LIMITS.nameLength);
  const notes = row.readText("notes", LIMITS.notesLength);
  const name =
    row.readText("name", LIMITS.nameLength) ??
    deriveName(payee ?? row.rejectCell("name", "missing_value"), notes);
  const { terms, history, isDueDateRelative } = parseTerms(row, today);
  const labels = [row.getCell("category"), row.getCell("type"), name];
  const templateLabels = row.hasColumn("template") ? [row.getCell("template")] : [name, ...labels];
  const fields: ImportRow["fields"] = {
    name,
    payee,
    notes,
    category:
      [...labels, name.split(" ", 1)[0]!].map(CATEGORY_VOCABULARY.findValue).find(Boolean) ??
      (row.hasColumn("direction") && !row.hasColumn("name") ? "personal_loan" : "other"),
    templateId: templateLabels.map(TEMPLATE_VOCABULARY.findValue).find(Boolean),
    balanceType:
      row.readValue("direction", DIRECTION_VOCABULARY.findValue, "invalid_direction") ??
      labels.slice(0, 2).map(DIRECTION_VOCABULARY.findValue).find(Boolean) ??
      "payable",
    principal: row.readAmount("principal") || undefined,
    ...terms,
  };
  const ledgerRows = history.map((entry, index) => ({ ...entry, id: "", createdAt: index }));
  const { remainingAmount, nextDue } = computeLedger(terms, ledgerRows, today);
  if (nextDue && nextDue.date > LIMITS.lastDate) row.rejectCell("dueDate", "schedule_out_of_range");
  const sourceId = row.readText("sourceId", LIMITS.idLength);
  return { line, fields, history, sourceId, isDueDateRelative, remainingAmount, nextDue };
}

/** Converts each row of `sheet`, other than a total, into either an obligation or an error. */
export function parseSheet(
  { headers, rows: sheetRows }: Sheet,
  { today, mapping = detectMapping(headers), dateOrder }: ParseOptions,
): ParsedSheet {
  if (!hasRequiredColumns(mapping)) return { rows: [], errors: [{ code: "missing_columns" }] };

  const dateCells = mapping.flatMap((field, index) =>
    DATE_FIELDS.includes(field) ? sheetRows.flatMap(({ cells }) => cells[index] || []) : [],
  );
  const provenOrder = inferDateOrder(dateCells);
  const ambiguousDate = provenOrder
    ? undefined
    : dateCells.find((cell) => !parseDate(cell).ok && parseDate(cell, "day-first").ok);

  const format = { headers, mapping, dateOrder: dateOrder ?? provenOrder };
  const rows: ImportRow[] = [];
  const errors: ImportIssue[] = [];
  sheetRows.forEach(({ line, cells }) => {
    const row = new RowReader(cells, format);
    try {
      if (isTotalRow(row, cells)) return;
      assertAligned(cells, headers.length);
      rows.push(parseRow(row, line, today));
    } catch (error) {
      errors.push({ line, ...getImportIssue(error) });
    }
  });
  return { rows, errors, ambiguousDate };
}
