import type { ImportIssue } from "@/domain/csv/import-error";
import { LIMITS } from "@/domain/limits";
import { formatCount } from "@/domain/money";
import { i18n } from "@/lib/i18n";

const CURRENCY_SYMBOLS = ["$", "€", "£", "¥", "₩"] as const;

/** Returns "Line 4 · Amount", or "" for an issue of the whole file. */
export function describeIssueLocation({ line, field }: ImportIssue): string {
  const lineLabel = line && i18n.t("importExport:preview.line", { line });
  const fieldLabel = field && i18n.t(`importExport:fields.${field}`);
  return [lineLabel, fieldLabel].filter(Boolean).join(" · ");
}

export function describeIssueCause(issue: ImportIssue): string {
  const { code, value = "", currency = "", minimum = 0, maximum = 0 } = issue;
  const symbol = CURRENCY_SYMBOLS.find((candidate) => candidate === currency);
  return i18n.t(`importExport:causes.${code}`, {
    value,
    currency: symbol ? i18n.t(`importExport:currencies.${symbol}`) : currency,
    minimum,
    maximum: formatCount(maximum),
    megabytes: LIMITS.csvBytes / 2 ** 20,
  });
}

export function describeIssue(issue: ImportIssue): string {
  return [describeIssueLocation(issue), describeIssueCause(issue)].filter(Boolean).join(": ");
}
