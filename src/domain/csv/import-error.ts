import type { TermsErrorCode } from "@/domain/obligations/validate-terms";
import type { AmountErrorCode } from "@/domain/parse-amount";

import type { ImportField } from "./columns";

const MAXIMUM_VALUE_LENGTH = 60;

type FileErrorCode =
  | "file_too_large"
  | "not_utf8_csv"
  | "no_rows"
  | "too_many_rows"
  | "too_many_columns"
  | "unbalanced_quote"
  | "payments_file"
  | "missing_columns";

export type DateErrorCode = "invalid_date" | "ambiguous_date" | "date_out_of_range";

type RowErrorCode =
  | `amount_${Exclude<AmountErrorCode, "empty">}`
  | DateErrorCode
  | TermsErrorCode
  | "missing_value"
  | "invalid_value"
  | "invalid_integer"
  | "invalid_rate"
  | "invalid_direction"
  | "unsupported_frequency"
  | "foreign_currency"
  | "garbled_text"
  | "text_too_long"
  | "extra_cells"
  | "possible_total"
  | "not_a_debt"
  | "repeated_bill"
  | "too_many_installments"
  | "frequency_mismatch"
  | "balance_exceeds_amount"
  | "ambiguous_payment"
  | "already_paid";

/** The reason why a file or one of its rows is not imported. */
export interface ImportIssue {
  code: FileErrorCode | RowErrorCode;
  /** The 1-based line of the file on which the row starts. */
  line?: number;
  field?: ImportField;
  value?: string;
  currency?: string;
  minimum?: number;
  maximum?: number;
}

/** Shortens a cell for display. */
export function truncateValue(value: string): string {
  return value.length > MAXIMUM_VALUE_LENGTH ? `${value.slice(0, MAXIMUM_VALUE_LENGTH)}…` : value;
}

export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(issue: ImportIssue) {
    super(`CSV import failed with code "${issue.code}"`);
    this.issue = issue.value ? { ...issue, value: truncateValue(issue.value) } : issue;
  }
}

/** Returns the issue of an `ImportError`, and rethrows any other `error`. */
export function getImportIssue(error: unknown): ImportIssue {
  if (error instanceof ImportError) return error.issue;
  throw error;
}
