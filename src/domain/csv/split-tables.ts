import { parseAmount } from "@/domain/parse-amount";

import { detectMapping, hasRequiredColumns } from "./columns";
import { findSection } from "./table-context";
import { toKeyword } from "./vocabulary";

export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Table {
  /** The texts above the header, nearest first. */
  titles: string[];
  /** One per column; all are empty when the file has no header row. */
  headers: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

function isCompleteHeader(cells: readonly string[]): boolean {
  return cells.length > 1 && hasRequiredColumns(detectMapping(cells));
}

/** Returns whether `cells` continue the header with units, such as `$` below "Amount". */
function isUnitsRow(cells: readonly string[], headerCells: readonly string[]): boolean {
  const mapping = detectMapping(headerCells);
  return cells.every(
    (cell, index) =>
      !cell ||
      !(/\d/.test(cell) || findSection(cell) || ["name", "payee"].includes(mapping[index] ?? "")),
  );
}

/** Returns the first column index of each of the tables that share the header row `cells`. */
function findTableStarts(cells: readonly string[]): number[] {
  const firstKeyword = toKeyword(cells.find(Boolean)!);
  const groupStarts = cells.flatMap((cell, index) =>
    cell && (!cells[index - 1] || toKeyword(cell) === firstKeyword) ? index : [],
  );
  const tableStarts = groupStarts.filter((start, index) =>
    isCompleteHeader(cells.slice(start, groupStarts[index + 1])),
  );
  return [0, ...tableStarts.slice(1)];
}

function isTitleRow({ cells }: SheetRow, headerRow: SheetRow): boolean {
  const texts = cells.filter(Boolean);
  return (
    texts.length <= findTableStarts(headerRow.cells).length &&
    !texts.some((text) => parseAmount(text).ok)
  );
}

function splitColumns(titleRows: SheetRow[], headerRow: SheetRow, bodyRows: SheetRow[]): Table[] {
  return findTableStarts(headerRow.cells).map((start, index, starts) => {
    const sliceCells = ({ cells }: SheetRow): string[] => cells.slice(start, starts[index + 1]);
    const headerCells = sliceCells(headerRow);
    const rows = bodyRows
      .map((row) => ({ line: row.line, cells: sliceCells(row) }))
      .filter(({ cells }) => cells.some(Boolean));
    const units = rows[0] && isUnitsRow(rows[0].cells, headerCells) ? rows.shift()!.cells : [];
    return {
      titles: titleRows.map((row) => sliceCells(row).join(" ")).reverse(),
      headers: headerCells.map((header, columnIndex) =>
        units[columnIndex] ? `${header} (${units[columnIndex]})` : header,
      ),
      rows,
    };
  });
}

/** Returns the non-empty tables of `rows`, which may be stacked or side by side. */
export function splitTables(rows: readonly SheetRow[], firstHeaderRow: SheetRow): Table[] {
  const firstHeaderIndex = rows.findIndex(({ line }) => line === firstHeaderRow.line);
  const firstTitleRows = rows.slice(0, firstHeaderIndex);
  const groups = [
    { titleRows: firstTitleRows, headerRow: firstHeaderRow, bodyRows: [] as SheetRow[] },
  ];
  for (const row of rows.slice(firstHeaderIndex + 1)) {
    const { titleRows, bodyRows } = groups.at(-1)!;
    const isHeader =
      firstHeaderRow.cells.every((header, index) => header === row.cells[index]) ||
      (!row.cells.some((cell) => /\d/.test(cell)) && isCompleteHeader(row.cells));
    if (!isHeader) {
      bodyRows.push(row);
      continue;
    }
    // A table's own title replaces that of the first table; the titles above it are shared.
    const hasTitle = bodyRows.length > 0 && isTitleRow(bodyRows.at(-1)!, row);
    groups.push({
      titleRows: hasTitle ? [...firstTitleRows.slice(0, -1), bodyRows.pop()!] : titleRows,
      headerRow: row,
      bodyRows: [],
    });
  }
  return groups
    .flatMap(({ titleRows, headerRow, bodyRows }) => splitColumns(titleRows, headerRow, bodyRows))
    .filter((table) => table.rows.length > 0);
}
