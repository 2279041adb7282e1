import type { ImportIssue } from "@/domain/csv/import-error";
import type { ImportRow } from "@/domain/csv/parse-sheet";
import type { ImportPlan } from "@/domain/csv/plan-import";

type PreviewGroup = "errors" | "additions" | "duplicates";

export type PreviewEntry = { key: string } & (
  | { kind: "heading"; group: PreviewGroup; rowCount: number }
  | { kind: "error"; issue: ImportIssue }
  | { kind: "row"; row: ImportRow; isDuplicate: boolean }
);

function prependHeading(group: PreviewGroup, entries: PreviewEntry[]): PreviewEntry[] {
  if (entries.length === 0) return [];
  return [{ key: group, kind: "heading", group, rowCount: entries.length }, ...entries];
}

function toRowEntry(row: ImportRow, index: number, isDuplicate: boolean): PreviewEntry {
  return {
    key: `${isDuplicate ? "duplicate" : "addition"}-${index}`,
    kind: "row",
    row,
    isDuplicate,
  };
}

/** Lists the bad rows first. Those that only await the date order are not shown as bad. */
export function listPreviewEntries(
  errors: readonly ImportIssue[],
  { additions, duplicates }: Pick<ImportPlan, "additions" | "duplicates">,
): PreviewEntry[] {
  const errorEntries = errors
    .filter(({ line, code }) => line !== undefined && code !== "ambiguous_date")
    .map((issue, index): PreviewEntry => ({ key: `error-${index}`, kind: "error", issue }));
  return [
    ...prependHeading("errors", errorEntries),
    ...prependHeading(
      "additions",
      additions.map(({ row }, index) => toRowEntry(row, index, false)),
    ),
    ...prependHeading(
      "duplicates",
      duplicates.map((row, index) => toRowEntry(row, index, true)),
    ),
  ];
}
