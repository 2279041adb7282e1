import { useMemo } from "react";

import { useToday } from "@/data/hooks/use-account";
import { type HistoryLoad, useHistory } from "@/data/hooks/use-history";
import {
  FIRST_PAGE_ENTRY_COUNT,
  type HistoryEntry,
  listHistoryEntries,
} from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";

/** Returns every entry, of which a screen may show the first `visibleCount`. */
export function useHistoryEntries(
  obligation: Obligation,
  visibleCount: number = FIRST_PAGE_ENTRY_COUNT,
): HistoryLoad<HistoryEntry[]> {
  const today = useToday();
  const { value: history, error } = useHistory(obligation.id);
  const value = useMemo(
    () => history && listHistoryEntries(obligation, history, today, visibleCount),
    [obligation, history, today, visibleCount],
  );
  return { value, error };
}
