import Papa from "papaparse";

import { LIMITS } from "@/domain/limits";
import { parseAmount } from "@/domain/parse-amount";

import { PAYMENT_ID_HEADER, detectMapping, hasRequiredColumns } from "./columns";
import { ImportError } from "./import-error";
import { type SheetRow, type Table, splitTables } from "./split-tables";
import { toKeyword } from "./vocabulary";
import { unescapeCell } from "./write-csv";

const DELIMITERS = [",", ";", "\t", "|"];
/** A cell that is empty or part of a drawn line. */
const RULE_PATTERN = /^[-=_*`:+]*$/;
const HEADER_SEARCH_LENGTH = 65_536;
const HEADER_SEARCH_ROW_COUNT = 30;
const MAXIMUM_COLUMN_COUNT = 200;
/** Leaves room for titles and totals. `planImport` applies the exact limit. */
const MAXIMUM_ROW_COUNT = LIMITS.obligationCount + 500;
const WALLOS_HEADERS = ["Next Payment", "Paid By"];
/** Wallos stores text as PHP's `htmlspecialchars` returns it, and exports it unchanged. */
const HTML_ENTITIES: Record<string, string> = {
  "&amp;": "&",
  "&quot;": '"',
  "&#039;": "'",
  "&lt;": "<",
  "&gt;": ">",
};

interface RawRow extends SheetRow {
  hasUnbalancedQuote: boolean;
}

/** The first table of a file, whose columns the user can assign, with those that follow it. */
export interface Sheet extends Table {
  otherTables: Table[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ code: "not_utf8_csv" });
  }
}

/** Returns the first `rowLimit` non-empty rows. */
function splitRows(text: string, delimiter: string, rowLimit: number): RawRow[] {
  // Papa Parse recognises an opening quote only directly after the delimiter.
  const paddedQuotePattern = new RegExp(`("[^"]*")|([${delimiter}\n]) +(?=")`, "g");
  const rows: RawRow[] = [];
  let line = 1;
  Papa.parse<string[]>(text.replace(paddedQuotePattern, "$1$2"), {
    delimiter,
    newline: "\n",
    step({ data, errors }, parser) {
      const cells = data.map((cell) => unescapeCell(cell.trim()));
      if (cells.some(Boolean)) rows.push({ line, cells, hasUnbalancedQuote: errors.length > 0 });
      line += data.join("").split("\n").length;
      if (rows.length === rowLimit) parser.abort();
    },
  });
  return rows;
}

/** Rates `cells` as a header: 0 is a title or data, and Infinity has every required column. */
function scoreHeader(cells: readonly string[]): number {
  const labels = cells.slice(0, MAXIMUM_COLUMN_COUNT).filter(Boolean);
  if (labels.length < 2) return 0;
  const mapping = detectMapping(labels);
  if (hasRequiredColumns(mapping)) return Infinity;
  return labels.some((label) => parseAmount(label).ok) ? 0 : 1 + mapping.filter(Boolean).length;
}

/** Returns the delimiter, and the index of the header among the non-empty rows or -1. */
function detectLayout(text: string): { delimiter: string; headerIndex: number } {
  const sample = text.trimStart().slice(0, HEADER_SEARCH_LENGTH);
  let bestLayout = { delimiter: ",", headerIndex: -1, dataRowCount: 0 };
  for (const delimiter of DELIMITERS) {
    const rows = splitRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT);
    const headerIndex = rows.findIndex(({ cells }) => scoreHeader(cells) === Infinity);
    if (headerIndex >= 0) return { delimiter, headerIndex };

    // An unrecognised header is the likeliest row above the first one that has an amount.
    const dataRows = rows.filter(
      ({ cells }) => cells.filter(Boolean).length > 1 && cells.some((cell) => parseAmount(cell).ok),
    );
    // A tie goes to the later delimiter, since commas also occur inside amounts.
    if (!dataRows[0] || dataRows.length < bestLayout.dataRowCount) continue;
    const scores = rows.slice(0, rows.indexOf(dataRows[0])).map(({ cells }) => scoreHeader(cells));
    const bestIndex = scores.lastIndexOf(Math.max(1, ...scores));
    bestLayout = { delimiter, headerIndex: bestIndex, dataRowCount: dataRows.length };
  }
  return bestLayout;
}

function assertReadable({ line, cells, hasUnbalancedQuote }: RawRow): void {
  // A stray quote merges the following lines into one cell, so no later row can be trusted.
  if (hasUnbalancedQuote)
    throw new ImportError({
      code: "unbalanced_quote",
      line,
      value: cells.join(", ").split("\n")[0],
    });
  if (cells.findLastIndex(Boolean) >= MAXIMUM_COLUMN_COUNT)
    throw new ImportError({ code: "too_many_columns", line, maximum: MAXIMUM_COLUMN_COUNT });
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAXIMUM_ROW_COUNT)
    throw new ImportError({ code: "too_many_rows", maximum: LIMITS.obligationCount });
}

function decodeEntities(cell: string): string {
  return cell.replace(/&[#\w]{2,4};/g, (entity) => HTML_ENTITIES[entity] ?? entity);
}

function buildHeaderlessTable(rows: SheetRow[]): Table {
  const columnCount = Math.max(0, ...rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  return { titles: [], headers: Array<string>(columnCount).fill(""), rows };
}

/** Splits a CSV file into its tables. Throws `ImportError` when the file is unusable. */
export function readSheet(bytes: Uint8Array): Sheet {
  if (bytes.length > LIMITS.csvBytes) throw new ImportError({ code: "file_too_large" });
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw new ImportError({ code: "not_utf8_csv" });

  const { delimiter, headerIndex } = detectLayout(text);
  const allRows = splitRows(text, delimiter, MAXIMUM_ROW_COUNT + 1);
  assertRowCount(allRows.length);
  allRows.forEach(assertReadable);

  const headerCells = allRows[headerIndex]?.cells.slice(0, MAXIMUM_COLUMN_COUNT) ?? [];
  if (headerCells.map(toKeyword).includes(toKeyword(PAYMENT_ID_HEADER)))
    throw new ImportError({ code: "payments_file" });
  const isWallosExport = WALLOS_HEADERS.every((header) => headerCells.includes(header));
  const rows = allRows.flatMap(({ line, cells: paddedCells }) => {
    const cells = paddedCells.slice(0, MAXIMUM_COLUMN_COUNT);
    if (cells.every((cell) => RULE_PATTERN.test(cell))) return [];
    return { line, cells: isWallosExport ? cells.map(decodeEntities) : cells };
  });

  const headerRow = rows.find(({ line }) => line === allRows[headerIndex]?.line);
  const tables = headerRow ? splitTables(rows, headerRow) : [buildHeaderlessTable(rows)];
  assertRowCount(tables.reduce((rowCount, table) => rowCount + table.rows.length, 0));
  if (!tables[0]?.rows.length) throw new ImportError({ code: "no_rows" });
  return { ...tables[0], otherTables: tables.slice(1) };
}
