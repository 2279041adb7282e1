import type { CalendarDate } from "@/domain/calendar-date";
import { SUMMARY_VERSION, summarizeObligation } from "@/domain/ledger/summary";
import type { Obligation } from "@/domain/schemas/obligation";

import type { History } from "./account-state";
import type { LocalDatabase } from "./local-database";
import type { TableRecords } from "./tables";
import type { WriteBatch } from "./write-batch";

function getCacheKey(today: CalendarDate): string {
  return `${SUMMARY_VERSION}/${today}`;
}

function buildCachedSummary(
  obligation: Obligation,
  history: History,
  today: CalendarDate,
  userId: string,
): TableRecords["summaries"] {
  return {
    id: obligation.id,
    cacheKey: getCacheKey(today),
    summary: summarizeObligation(obligation, history.payments, today, userId),
  };
}

/**
 * Stages a new summary for each obligation that `batch` affects, and returns their new histories.
 * An obligation whose rows are in a damaged shard keeps its last summary.
 */
export async function stageSummaries(
  batch: WriteBatch,
  today: CalendarDate,
): Promise<Map<string, History>> {
  const { database } = batch;
  const histories = new Map<string, History>();
  await database.loadHistories([...batch.affectedObligationIds]);
  batch.affectedObligationIds.forEach((id) => {
    const obligation = batch.getObligation(id);
    const history = batch.buildHistory(id);
    histories.set(id, history);
    if (!obligation || obligation.deleted) batch.removeRecord("summaries", { id });
    else if (!database.findDamagedShard([id], batch.recoveredShards)) {
      batch.putRecord("summaries", buildCachedSummary(obligation, history, today, database.userId));
    }
  });
  return histories;
}

/** Recomputes in memory the summaries that are not for `today`. Returns whether there were any. */
export async function refreshSummaries(
  database: LocalDatabase,
  today: CalendarDate,
): Promise<boolean> {
  const cacheKey = getCacheKey(today);
  const summaries = database.getTable("summaries");
  const staleObligations = [...database.getTable("obligations").values()].filter(
    ({ id, deleted }) => !deleted && summaries.get(id)?.cacheKey !== cacheKey,
  );
  if (staleObligations.length === 0) return false;

  await database.loadHistories(staleObligations.map(({ id }) => id));
  const upserts = staleObligations
    .filter(({ id }) => !database.findDamagedShard([id]))
    .map((obligation) =>
      buildCachedSummary(obligation, database.getHistory(obligation.id), today, database.userId),
    );
  database.shards.stageMutations([{ shard: "summaries", upserts }]);
  return true;
}
