import { useEffect, useMemo, useState } from "react";

import { EMPTY_HISTORY, type History } from "@/data/store/account-state";

import { useAccount, useAccountState } from "./use-account";

export interface HistoryLoad<Value> {
  /** Undefined while loading, and after a failure. */
  value: Value | undefined;
  /** The reason why `value` is unavailable, such as `RecoveryPendingError`. */
  error: unknown;
}

/** Loads the histories of `obligationIds`, or all. `value` identifies the loaded version of the rows. */
function useHistoryVersion(obligationIds?: readonly string[]): HistoryLoad<number> {
  const { store, sync } = useAccount();
  const historyVersion = useAccountState((state) => state.historyVersion);
  const [outcome, setOutcome] = useState<{ error?: unknown }>({});
  const isLoaded = store.database.hasHistories(obligationIds);

  useEffect(() => sync.followReceipts(obligationIds), [sync, obligationIds]);
  useEffect(() => {
    if (isLoaded) return;
    store.loadHistories(obligationIds).then(
      () => setOutcome({}),
      (error) => setOutcome({ error }),
    );
  }, [store, obligationIds, isLoaded]);

  return isLoaded
    ? { value: historyVersion, error: undefined }
    : { value: undefined, error: outcome.error };
}

/** Returns the obligation's payments and receipts, and re-renders when they change. */
export function useHistory(obligationId: string): HistoryLoad<History> {
  const { database } = useAccount().store;
  const obligationIds = useMemo(() => [obligationId], [obligationId]);
  const { value: version, error } = useHistoryVersion(obligationIds);
  return { value: version === undefined ? undefined : database.getHistory(obligationId), error };
}

/**
 * Returns a lookup of every obligation's history, or of those in the memoised `obligationIds`. Its
 * identity changes when any row does.
 */
export function useAllHistories(
  obligationIds?: readonly string[],
): HistoryLoad<(obligationId: string) => History> {
  const { database } = useAccount().store;
  const { value: version, error } = useHistoryVersion(obligationIds);
  const value = useMemo(() => {
    if (version === undefined) return undefined;
    const histories = new Map(database.histories);
    return (obligationId: string): History => histories.get(obligationId) ?? EMPTY_HISTORY;
  }, [database, version]);
  return { value, error };
}
