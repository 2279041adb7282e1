import { useMemo } from "react";

import { useToday } from "@/data/hooks/use-account";
import { type HistoryLoad, useHistory } from "@/data/hooks/use-history";
import { type HistoryModel, buildHistoryModel } from "@/domain/payments/history";
import type { Obligation } from "@/domain/schemas/obligation";

export function useHistoryModel(obligation: Obligation): HistoryLoad<HistoryModel> {
  const today = useToday();
  const { value: history, error } = useHistory(obligation.id);
  const value = useMemo(
    () => history && buildHistoryModel(obligation, history, today),
    [obligation, history, today],
  );
  return { value, error };
}
