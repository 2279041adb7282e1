import { router } from "expo-router";

import type { BudgetEntry } from "@/domain/schemas/budget-entry";

/** Opens the entry form on a new entry of `kind`, or on the existing entry `entryId`. */
export function openEntryForm(params: { kind: BudgetEntry["kind"] } | { entryId: string }): void {
  router.navigate({ pathname: "/budget-entry", params });
}
