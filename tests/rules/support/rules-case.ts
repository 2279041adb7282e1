import { inspect } from "node:util";

import type { ACTORS } from "./actors";
import { type Documents, type RulesRequest, buildWriteRequest } from "./requests";

/** One request and its expected outcome. Vitest and the mutation script run the same cases. */
export interface RulesCase {
  /** The top-level collection whose rules decide the outcome. */
  collection: string;
  actor: keyof typeof ACTORS;
  /** Completes "`actor` can …" or "`actor` cannot …". */
  action: string;
  /** Stored before the request, over `BASE_DOCUMENTS`. */
  documents?: Documents;
  request: RulesRequest;
  isAllowed: boolean;
}

export function formatCaseTitle({ collection, actor, action, isAllowed }: RulesCase): string {
  return `${collection}: ${actor} ${isAllowed ? "can" : "cannot"} ${action}`;
}

export function formatValue(value): string {
  return inspect(value, {
    breakLength: Infinity,
    compact: true,
    maxStringLength: 48,
    maxArrayLength: 2,
  });
}

export function indexRecords(collection: string, ...records): Documents {
  return Object.fromEntries(records.map((record) => [`${collection}/${record.id}`, record]));
}

/** Returns builders of cases in which `actor` writes `record` with `changes` applied. */
export function defineWrites(collection: string, record, commonDocuments: Documents = {}) {
  const createBuilder =
    (isAllowed) =>
    (actor, action, changes = {}, documents: Documents = {}): RulesCase => ({
      collection,
      actor,
      action: `${action} ${formatValue(changes)}`,
      documents: { ...commonDocuments, ...documents },
      request: buildWriteRequest(indexRecords(collection, { ...record, ...changes })),
      isAllowed,
    });
  return { allowWrite: createBuilder(true), denyWrite: createBuilder(false) };
}
