import type { CalendarDate } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import type { Centavos } from "@/domain/money";

import type { ColumnMapping, ImportField } from "./columns";
import { ImportError, type ImportIssue } from "./import-error";
import { findForeignCurrency, parseAmountCell } from "./parse-amount-cell";
import { type DateFormat, type YearRule, parseDate } from "./parse-date";

const PLACEHOLDER_PATTERN = /^(?:₱? *[-–—]+|n\/?a|none|null|nan|wala|tb[ad]|no due date)$/i;
const PESO_PATTERN = /^(?:₱|p|php|(?:philippine )?p[ei]sos?)$/i;
const COUNT_PATTERN = /^\d+(?:[.,]00?)? ?(?:x|mos?\.?|months?|(?:na )?(?:buwan|hulog)|gives)?$/i;
/** A replacement or control character, or UTF-8 that was once read as Windows-1252 or Mac Roman. */
const GARBLED_TEXT_PATTERN =
  /[\uFFFD\u0001-\u0008\u000E-\u001F\u0080-\u009F]|[ÂÃ][\u00A0-\u00BF‘’‰“ƒ‚]|â[‚€]|ðŸ|ï»¿|√[±ë©]|‚Ç±|‚Ä/;

export interface RowFormat extends DateFormat {
  headers: readonly string[];
  mapping: ColumnMapping;
}

/** Typed access to one row's cells. An empty cell is undefined; a bad one throws `ImportError`. */
export class RowReader {
  constructor(
    readonly cells: readonly string[],
    readonly format: RowFormat,
  ) {}

  hasColumn(field: ImportField): boolean {
    return this.format.mapping.includes(field);
  }

  /** Returns the cell of `field` with plain digits, or "" for a placeholder such as `-` or `N/A`. */
  getCell(field: ImportField): string {
    const cell = this.getRawCell(field);
    return !cell || PLACEHOLDER_PATTERN.test(cell) ? "" : cell.normalize("NFKC");
  }

  /** Returns the non-empty cells of a field that spans several columns. */
  listCells(field: ImportField): string[] {
    return this.cells.filter((cell, index) => cell && this.format.mapping[index] === field);
  }

  rejectCell(field: ImportField, code: ImportIssue["code"], details?: Partial<ImportIssue>): never {
    const value = this.getRawCell(field) || this.cells.filter(Boolean).join(", ");
    throw new ImportError({ code, field, value, ...details });
  }

  readText(field: ImportField, maximum: number): string | undefined {
    const cell = this.getRawCell(field);
    if (GARBLED_TEXT_PATTERN.test(cell)) this.rejectCell(field, "garbled_text");
    const text = (field === "notes" ? cell : cell.replace(/[\n\t]+/g, " "))
      .replace(/[\u200B\uFEFF]/g, "")
      .replace(/\u00A0/g, " ")
      .normalize();
    if (text.length > maximum) this.rejectCell(field, "text_too_long", { maximum });
    return text || undefined;
  }

  /** Rejects the cell with `code` when `parseCell` returns undefined. */
  readValue<Value>(
    field: ImportField,
    parseCell: (cell: string) => Value | undefined,
    code: ImportIssue["code"] = "invalid_value",
  ): Value | undefined {
    const cell = this.getCell(field);
    return cell ? (parseCell(cell) ?? this.rejectCell(field, code)) : undefined;
  }

  /** Reads a count, which may have a unit: `12`, `12x`, `12 months`. */
  readInteger(field: ImportField, minimum: number, maximum: number): number | undefined {
    return this.readValue(field, (cell) => {
      const value = COUNT_PATTERN.test(cell) ? parseInt(cell, 10) : NaN;
      return value >= minimum && value <= maximum
        ? value
        : this.rejectCell(field, "invalid_integer", { minimum, maximum });
    });
  }

  readDate(field: ImportField, yearRule?: YearRule): CalendarDate | undefined {
    return this.readValue(field, (cell) => {
      const result = parseDate(cell, yearRule ? { ...this.format, yearRule } : this.format);
      return result.ok ? result.date : this.rejectCell(field, result.code);
    });
  }

  /** Returns an amount in pesos that is zero or more. */
  readAmount(field: ImportField): Centavos | undefined {
    return this.readValue(field, (cell) => {
      if (GARBLED_TEXT_PATTERN.test(cell)) this.rejectCell(field, "garbled_text");
      const currency = this.findForeignCurrency(field);
      if (currency) this.rejectCell(field, "foreign_currency", { currency });
      const result = parseAmountCell(cell);
      if (result.ok) return result.centavos;
      return this.rejectCell(
        field,
        result.code === "empty" ? "missing_value" : `amount_${result.code}`,
      );
    });
  }

  /** Returns undefined, instead of throwing, for a cell that is not an amount. */
  findAmount(field: ImportField): Centavos | undefined {
    const result = parseAmountCell(this.getCell(field));
    return result.ok ? result.centavos : undefined;
  }

  private getRawCell(field: ImportField): string {
    const columnIndex = this.format.mapping.indexOf(field);
    return columnIndex < 0 ? "" : (this.cells[columnIndex] ?? "");
  }

  /** Looks in the currency column, in the cell of `field` and in its header. */
  private findForeignCurrency(field: ImportField): string | undefined {
    const currency = this.getCell("currency");
    if (currency && !PESO_PATTERN.test(currency)) return currency.slice(0, LIMITS.nameLength);
    const header = this.format.headers[this.format.mapping.indexOf(field)];
    return findForeignCurrency(this.getRawCell(field)) ?? findForeignCurrency(header ?? "");
  }
}
