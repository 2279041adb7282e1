import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { BudgetEntryScreen } from "@/features/budget/screens/budget-entry-screen";

export default function BudgetEntryRoute(): ReactElement {
  const { entryId, kind } = useLocalSearchParams<{ entryId?: string; kind?: string }>();
  return <BudgetEntryScreen entryId={entryId} kind={kind} />;
}
