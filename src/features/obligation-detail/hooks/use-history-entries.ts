import { useMemo } from "react";

import { useToday } from "@/data/hooks/use-account";
import { type HistoryLoad, useHistory } from "@/data/hooks/use-history";
import { type HistoryEntry, listHistoryEntries } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";

export function useHistoryEntries(obligation: Obligation): HistoryLoad<HistoryEntry[]> {
  const today = useToday();
  const { value: history, error } = useHistory(obligation.id);
  const value = useMemo(
    () => history && listHistoryEntries(obligation, history, today),
    [obligation, history, today],
  );
  return { value, error };
}
