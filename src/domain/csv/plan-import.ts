import { AccountLimitError } from "@/domain/account-errors";
import { toPayeeKey } from "@/domain/counterparties/payee-key";
import { groupBy } from "@/domain/group-by";
import type { ObligationItem } from "@/domain/ledger/summary";
import { LIMITS } from "@/domain/limits";
import type { Obligation } from "@/domain/schemas/obligation";

import type { ImportRow } from "./parse-sheet";

export interface ImportTarget {
  userId: string;
  items: readonly ObligationItem[];
  /** Every stored obligation by id, deleted ones included. */
  storedObligations: ReadonlyMap<string, Obligation>;
}

export interface ImportPlan {
  additions: { id: string; row: ImportRow }[];
  /** The rows that the account already has. */
  duplicates: ImportRow[];
  /** Set when `additions` do not fit in the account. */
  limitError: AccountLimitError | undefined;
}

/** Returns a 64-bit hash. Ids derive from it, so changing it would import old files again. */
function hashText(text: string): string {
  let low = 0x811c9dc5;
  let high = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    low = Math.imul(low ^ code, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b);
  }
  return [high, low].map((half) => (half >>> 0).toString(16).padStart(8, "0")).join("");
}

function getContentKey(fields: ImportRow["fields"], dateKey = fields.dueDate): string {
  const { name, payee = "", balanceType = "payable", type, startBalance } = fields;
  return [toPayeeKey(name), toPayeeKey(payee), balanceType, type, startBalance, dateKey].join(" ");
}

/**
 * Gives each row the id of the obligation that it came from or that an earlier import made of it,
 * or else a new id. Every device derives the same ids, so their imports merge when they sync.
 */
function assignIds(
  rows: readonly ImportRow[],
  { userId, storedObligations }: ImportTarget,
): ImportPlan["additions"] {
  const occurrenceCounts = new Map<string, number>();
  const rowsBySourceId = groupBy(rows, ({ sourceId }) => sourceId);
  const originalRows = new Set<ImportRow>();
  rowsBySourceId.forEach((sourceRows, sourceId = "") => {
    const source = storedObligations.get(sourceId);
    if (!source || source.deleted) return;
    // A row that the user copied in a spreadsheet repeats the id of its original.
    originalRows.add(
      sourceRows.find(({ fields }) => fields.name === source.name) ?? sourceRows[0]!,
    );
  });

  return rows.map((row) => {
    const { sourceId, fields, dateKey } = row;
    if (sourceId && originalRows.has(row)) return { id: sourceId, row };
    const hash = hashText(
      sourceId ? `${sourceId} ${toPayeeKey(fields.name)}` : getContentKey(fields, dateKey),
    );
    const occurrence = occurrenceCounts.get(hash) ?? 0;
    occurrenceCounts.set(hash, occurrence + 1);
    const prefix = `import-${userId}-${hash}-${occurrence}-`;
    let generation = 0;
    while (storedObligations.get(prefix + generation)?.deleted) generation++;
    return { id: prefix + generation, row };
  });
}

function findLimitError(
  additions: ImportPlan["additions"],
  { userId, items }: ImportTarget,
): AccountLimitError | undefined {
  const ownCount = items.filter(({ obligation }) => obligation.ownerId === userId).length;
  if (additions.length > 0 && ownCount + additions.length > LIMITS.obligationCount)
    return new AccountLimitError("obligationCount");
  const newRowCount = additions.reduce((count, { row }) => count + row.history.length, 0);
  const rowCount = items.reduce((count, { summary }) => count + summary.rowCount, newRowCount);
  return newRowCount > 0 && rowCount > LIMITS.ledgerRowCount
    ? new AccountLimitError("ledgerRowCount")
    : undefined;
}

/** Splits `rows` into new and known ones. Each stored obligation accounts for at most one row. */
export function planImport(rows: readonly ImportRow[], target: ImportTarget): ImportPlan {
  const candidates = assignIds(rows, target);
  const candidateIds = new Set(candidates.map(({ id }) => id));
  const unmatchedItems = groupBy(
    target.items.filter(
      ({ obligation }) => obligation.ownerId === target.userId && !candidateIds.has(obligation.id),
    ),
    ({ obligation }) => getContentKey(obligation),
  );

  const additions: ImportPlan["additions"] = [];
  const duplicates: ImportRow[] = [];
  candidates.forEach(({ id, row }) => {
    if (target.storedObligations.has(id) || unmatchedItems.get(getContentKey(row.fields))?.pop())
      duplicates.push(row);
    else additions.push({ id, row });
  });
  return { additions, duplicates, limitError: findLimitError(additions, target) };
}
