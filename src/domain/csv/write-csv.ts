import Papa from "papaparse";

import { joinChunks } from "@/domain/byte-chunks";
import type { Centavos } from "@/domain/money";

/** A number is written as it is, and undefined as an empty cell. */
export type CsvCell = string | number | undefined;

/**
 * Text that a spreadsheet would convert: a formula, digits (it drops leading zeros and precision),
 * or a short date such as `5-6`. Leading apostrophes are included so that escaping is reversible.
 */
const CONVERTIBLE_TEXT_PATTERN = /^'*(?:\s*[=+\-@]|[\t\r]|\d+$|\d{1,2}[-/]\d{1,4}$)/;

/** Rows are built and encoded this many at a time, so that their strings are collected young. */
const ROWS_PER_CHUNK = 100;

/** Formats `amount` as a number that spreadsheets can sum: `1659.80`. */
export function formatPesos(amount: Centavos): string {
  return (amount / 100).toFixed(2);
}

/** Serialises `rows`, prefixing an apostrophe to text that a spreadsheet would convert. */
export function formatCsv(rows: CsvCell[][], newline = "\r\n"): string {
  return Papa.unparse(rows, { escapeFormulae: CONVERTIBLE_TEXT_PATTERN, newline });
}

/** Returns a file with a byte order mark, without which Excel does not read it as UTF-8. */
export function encodeCsv<Value>(
  headers: string[],
  values: readonly Value[],
  toRow: (value: Value) => CsvCell[],
): Uint8Array {
  const encoder = new TextEncoder();
  const chunks = [encoder.encode(`\uFEFF${formatCsv([headers])}\r\n`)];
  for (let start = 0; start < values.length; start += ROWS_PER_CHUNK) {
    const rows = values.slice(start, start + ROWS_PER_CHUNK).map(toRow);
    chunks.push(encoder.encode(`${formatCsv(rows)}\r\n`));
  }
  return joinChunks(chunks);
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeCell(cell: string): string {
  return cell[0] === "'" && CONVERTIBLE_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
