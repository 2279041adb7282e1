import { computeLedger } from "@/domain/ledger/compute-ledger";
import type { LedgerFigures, LedgerTerms } from "@/domain/ledger/types";
import { LIMITS } from "@/domain/limits";
import type { ObligationInput } from "@/domain/obligations/obligation-input";

import { classifyRows } from "./classify-rows";
import { AMOUNT_FIELDS, type ColumnMapping, type ImportField, hasRequiredColumns } from "./columns";
import { ImportError, type ImportIssue, getImportIssue } from "./import-error";
import { inferMapping, transferMapping } from "./infer-mapping";
import { type DateFormat, inferDateOrder, parseDate } from "./parse-date";
import { type ParsedTerms, parseTerms } from "./parse-terms";
import type { Sheet } from "./read-sheet";
import { RowReader } from "./row-reader";
import { type AmountKind, findAmountKind, findTableSection } from "./table-context";
import { CATEGORY_VOCABULARY, DIRECTION_VOCABULARY, TEMPLATE_VOCABULARY } from "./vocabulary";

const DATE_FIELDS: ColumnMapping = [
  "dueDate",
  "firstDueDate",
  "endDate",
  "statementDate",
  "statementDueDate",
];
const TEXT_FIELDS: ColumnMapping = ["name", "payee", "category", "type", "status", "notes"];
const BILL_TEMPLATE_IDS = ["electricity", "water", "internet", "rent", "subscription"];
/** Two cells, joined by a line break, that an unquoted thousands separator has made of one amount. */
const SPLIT_AMOUNT_PATTERN = /^\D{0,4}\d{1,3}\n\d{3}(?:\.\d\d?)?$/m;

export interface ImportRow
  extends Omit<ParsedTerms, "terms">, Pick<LedgerFigures, "remainingAmount" | "nextDue"> {
  line: number;
  fields: ObligationInput & LedgerTerms;
  /** The row's id in the app that exported it. */
  sourceId: string | undefined;
}

/** `dateOrder` defaults to the order that the sheet's other dates prove. */
export interface ParseOptions extends DateFormat {
  /** The mapping of the first table. Defaults to the result of `inferMapping`. */
  mapping?: ColumnMapping;
}

export interface ParsedSheet {
  rows: ImportRow[];
  errors: ImportIssue[];
  /** A date whose day and month the sheet itself leaves open. */
  ambiguousDate?: string;
  /** A due date to which `yearRule` applies. */
  yearlessDate?: string;
}

/** Returns whether the digits after a thousands separator have filled the column after `field`. */
function isSplitAmount({ cells, format: { mapping } }: RowReader, field: ImportField): boolean {
  const index = mapping.indexOf(field);
  const nextCell = cells[index + 1] ?? "";
  return (
    index >= 0 &&
    (nextCell[0] === "0" || TEXT_FIELDS.includes(mapping[index + 1])) &&
    SPLIT_AMOUNT_PATTERN.test(`${cells[index]}\n${nextCell}`)
  );
}

function assertAligned(row: RowReader): void {
  const { cells, format } = row;
  const extraCells = cells.slice(format.headers.length);
  if (
    extraCells.some(Boolean) ||
    (extraCells.length > 0 && SPLIT_AMOUNT_PATTERN.test(cells.join("\n"))) ||
    AMOUNT_FIELDS.some((field) => isSplitAmount(row, field))
  )
    throw new ImportError({ code: "extra_cells", value: cells.join(",") });
}

/** Names a row that has only a payee, adding a short note: "Kuya (Medicine)". */
function deriveName(payee: string, notes: string | undefined): string {
  const name = `${payee} (${notes})`;
  return notes && name.length <= LIMITS.nameLength && !name.includes("\n") ? name : payee;
}

function parseRow(
  row: RowReader,
  line: number,
  defaultDirection: "payable" | "receivable",
  amountKind: AmountKind | undefined,
): ImportRow {
  const payee = row.readText("payee", LIMITS.nameLength);
  const notes = row.readText("notes", LIMITS.notesLength);
  const name =
    row.readText("name", LIMITS.nameLength) ??
    deriveName(payee ?? row.rejectCell("name", "missing_value"), notes);
  const labels = [row.getCell("category"), row.getCell("type"), name];
  const templateLabels = row.hasColumn("template") ? [row.getCell("template")] : [name, ...labels];
  const templateId = templateLabels.map(TEMPLATE_VOCABULARY.findValue).find(Boolean);
  const { terms, history, dateKey } = parseTerms(
    row,
    amountKind ?? (BILL_TEMPLATE_IDS.includes(templateId ?? "") ? "periodic" : undefined),
  );
  const fields: ImportRow["fields"] = {
    name,
    payee,
    notes,
    category:
      [...labels, name.split(" ", 1)[0]!].map(CATEGORY_VOCABULARY.findValue).find(Boolean) ??
      (row.hasColumn("direction") && !row.hasColumn("name") ? "personal_loan" : "other"),
    templateId,
    balanceType:
      row.readValue("direction", DIRECTION_VOCABULARY.findValue, "invalid_direction") ??
      labels.slice(0, 2).map(DIRECTION_VOCABULARY.findValue).find(Boolean) ??
      defaultDirection,
    principal: row.readAmount("principal") || undefined,
    ...terms,
  };
  const ledgerRows = history.map((entry, index) => ({ ...entry, id: "", createdAt: index }));
  const { remainingAmount, nextDue } = computeLedger(terms, ledgerRows, row.format.today);
  if (nextDue && nextDue.date > LIMITS.lastDate) row.rejectCell("dueDate", "schedule_out_of_range");
  const sourceId = row.readText("sourceId", LIMITS.idLength);
  return { line, fields, history, sourceId, dateKey, remainingAmount, nextDue };
}

/** A sheet with a section per month lists each bill again, and each copy would repeat for ever. */
function assertDistinctBill({ fields, sourceId }: ImportRow, billKeys: Set<string>): void {
  const { type, archived, name, payee, frequency, dueDay } = fields;
  if (type !== "recurring" || archived || sourceId) return;
  const key = [name, payee, frequency, dueDay].join("\n").toLowerCase();
  if (billKeys.has(key)) throw new ImportError({ code: "repeated_bill", value: name });
  billKeys.add(key);
}

/** Converts each row of `sheet`, other than a total, heading or note, into an obligation or an error. */
export function parseSheet(
  sheet: Sheet,
  { today, mapping = inferMapping(sheet, today), dateOrder, yearRule }: ParseOptions,
): ParsedSheet {
  if (!hasRequiredColumns(mapping)) return { rows: [], errors: [{ code: "missing_columns" }] };
  const tables = [
    { ...sheet, mapping },
    ...sheet.otherTables.map((table) => ({
      ...table,
      mapping: transferMapping(sheet.headers, mapping, table, today),
    })),
  ];

  const listDistinctCells = (fields: ColumnMapping): string[] => {
    const cells = tables.flatMap((table) =>
      table.mapping.flatMap((field, index) =>
        fields.includes(field) ? table.rows.flatMap((row) => row.cells[index] || []) : [],
      ),
    );
    return [...new Set(cells)];
  };
  const dateCells = listDistinctCells(DATE_FIELDS);
  const provenOrder = inferDateOrder(dateCells, today);
  const dateFormat = { today, dateOrder: dateOrder ?? provenOrder, yearRule };
  const ambiguousDate = dateCells.find((cell) => {
    const result = parseDate(cell, { today, dateOrder: provenOrder });
    return !result.ok && result.code === "ambiguous_date";
  });
  const yearlessDate = listDistinctCells(["dueDate"]).find((cell) => {
    const result = parseDate(cell, { ...dateFormat, yearRule: "nearest" });
    return result.ok && result.isYearInferred;
  });

  const rows: ImportRow[] = [];
  const errors: ImportIssue[] = [];
  const billKeys = new Set<string>();
  for (const table of tables) {
    const format = { ...dateFormat, headers: table.headers, mapping: table.mapping };
    const amountKind = findAmountKind(format);
    const readers = table.rows.map(({ cells }) => new RowReader(cells, format));
    classifyRows(readers, findTableSection(table.titles, format)).forEach((role, index) => {
      if (role === "ignored") return;
      const { line } = table.rows[index]!;
      const row: RowReader = readers[index]!;
      try {
        if (role === "possible_total") row.rejectCell("name", role);
        if (role === "income") row.rejectCell("name", "not_a_debt");
        assertAligned(row);
        const importRow = parseRow(row, line, role, amountKind);
        assertDistinctBill(importRow, billKeys);
        rows.push(importRow);
      } catch (error) {
        errors.push({ line, ...getImportIssue(error) });
      }
    });
  }
  return { rows, errors, ambiguousDate, yearlessDate };
}
