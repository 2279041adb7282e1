import Papa from "papaparse";

import { LIMITS } from "@/domain/limits";
import { parseAmount } from "@/domain/parse-amount";

import { PAYMENT_ID_HEADER, detectMapping, hasRequiredColumns } from "./columns";
import { ImportError } from "./import-error";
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

export interface SheetRow {
  line: number;
  cells: string[];
  hasUnbalancedQuote: boolean;
}

export interface Sheet {
  /** One per column; all are empty when the file has no header row. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError({ code: "not_utf8_csv" });
  }
}

/** Returns the first `rowLimit` non-empty rows. */
function splitRows(text: string, delimiter: string, rowLimit: number): SheetRow[] {
  // Papa Parse recognises an opening quote only directly after the delimiter.
  const paddedQuotePattern = new RegExp(`("[^"]*")|([${delimiter}\n]) +(?=")`, "g");
  const rows: SheetRow[] = [];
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

function assertReadable({ line, cells, hasUnbalancedQuote }: SheetRow): void {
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

/** Returns whether `cells` continue the header with units, such as `$` below "Amount". */
function isUnitsRow(cells: readonly string[], headerCells: readonly string[]): boolean {
  const mapping = detectMapping(headerCells);
  return cells.every(
    (cell, index) =>
      !cell || (!/\d/.test(cell) && mapping[index] !== "name" && mapping[index] !== "payee"),
  );
}

/** Splits a CSV file into its header and rows. Throws `ImportError` when the file is unusable. */
export function readSheet(bytes: Uint8Array): Sheet {
  if (bytes.length > LIMITS.csvBytes) throw new ImportError({ code: "file_too_large" });
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) throw new ImportError({ code: "not_utf8_csv" });

  const { delimiter, headerIndex } = detectLayout(text);
  const allRows = splitRows(text, delimiter, MAXIMUM_ROW_COUNT + 1);
  if (allRows.length > MAXIMUM_ROW_COUNT)
    throw new ImportError({ code: "too_many_rows", maximum: LIMITS.obligationCount });
  allRows.forEach(assertReadable);

  const headerCells = allRows[headerIndex]?.cells.slice(0, MAXIMUM_COLUMN_COUNT);
  if (headerCells?.map(toKeyword).includes(toKeyword(PAYMENT_ID_HEADER)))
    throw new ImportError({ code: "payments_file" });
  const bodyRows = allRows.slice(headerIndex + 1);
  const hasUnits = headerCells && bodyRows[0] && isUnitsRow(bodyRows[0].cells, headerCells);
  const units = hasUnits ? bodyRows.shift()!.cells : [];
  const rows = bodyRows.filter(
    ({ cells }) =>
      !cells.every((cell) => RULE_PATTERN.test(cell)) &&
      !headerCells?.every((header, index) => header === cells[index]),
  );
  if (rows.length === 0) throw new ImportError({ code: "no_rows" });

  const columnCount = Math.max(...rows.map(({ cells }) => cells.findLastIndex(Boolean))) + 1;
  const headers = headerCells?.map((header, index) =>
    units[index] ? `${header} (${units[index]})` : header,
  );
  return { headers: headers ?? Array<string>(columnCount).fill(""), rows };
}
