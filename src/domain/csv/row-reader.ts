import type { CalendarDate } from "@/domain/calendar-date";
import { LIMITS } from "@/domain/limits";
import type { Centavos } from "@/domain/money";
import { parseAmount } from "@/domain/parse-amount";

import type { ColumnMapping, ImportField } from "./columns";
import { ImportError, type ImportIssue } from "./import-error";
import { type DateOrder, parseDate } from "./parse-date";

const PLACEHOLDER_PATTERN = /^(?:₱? *[-–—]+|n\/?a|none|null|nan|wala|tb[ad]|no due date)$/i;
const PESO_PATTERN = /^(?:₱|p|php|(?:philippine )?p[ei]sos?)$/i;
const PESO_SUFFIX_PATTERN = / ?p[ei]sos?$/i;
const FOREIGN_CURRENCY_PATTERN =
  /[a-z]{0,2}\$|(?!₱)\p{Sc}|(?<![a-z])(?:usd|eur|gbp|jpy|cny|krw|sgd|hkd|twd|myr|thb|idr|vnd|inr|aud|nzd|cad|chf|aed|sar|qar|kwd|bhd|omr|dollars?|dolyar|euros?|yen|riyals?|dirhams?)(?![a-z])/iu;
/** A replacement or control character, or UTF-8 that was once read as Windows-1252 or Mac Roman. */
const GARBLED_TEXT_PATTERN =
  /[\uFFFD\u0001-\u0008\u000E-\u001F\u0080-\u009F]|[ÂÃ][\u00A0-\u00BF‘’‰“ƒ‚]|â[‚€]|ðŸ|ï»¿|√[±ë©]|‚Ç±|‚Ä/;

export interface RowFormat {
  headers: readonly string[];
  mapping: ColumnMapping;
  dateOrder: DateOrder | undefined;
}

/** Typed access to one row's cells. An empty cell is undefined; a bad one throws `ImportError`. */
export class RowReader {
  constructor(
    private readonly cells: readonly string[],
    private readonly format: RowFormat,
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

  readInteger(field: ImportField, minimum: number, maximum: number): number | undefined {
    return this.readValue(field, (cell) => {
      const value = /^\d+([.,]00?)?$/.test(cell) ? parseInt(cell, 10) : NaN;
      return value >= minimum && value <= maximum
        ? value
        : this.rejectCell(field, "invalid_integer", { minimum, maximum });
    });
  }

  readDate(field: ImportField): CalendarDate | undefined {
    return this.readValue(field, (cell) => {
      const result = parseDate(cell, this.format.dateOrder);
      return result.ok ? result.date : this.rejectCell(field, result.code);
    });
  }

  /** Returns an amount in pesos that is zero or more. */
  readAmount(field: ImportField): Centavos | undefined {
    return this.readValue(field, (cell) => {
      if (GARBLED_TEXT_PATTERN.test(cell)) this.rejectCell(field, "garbled_text");
      const currency = this.findForeignCurrency(field);
      if (currency) this.rejectCell(field, "foreign_currency", { currency });
      const result = parseAmount(cell.replace(PESO_SUFFIX_PATTERN, ""));
      if (result.ok) return result.centavos;
      if (result.code === "not_positive" && !/[1-9]/.test(cell)) return 0;
      return this.rejectCell(
        field,
        result.code === "empty" ? "missing_value" : `amount_${result.code}`,
      );
    });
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
    return FOREIGN_CURRENCY_PATTERN.exec(
      `${this.getRawCell(field)} ${header?.slice(0, LIMITS.nameLength)}`,
    )?.[0];
  }
}
