import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ObligationListScreen } from "@/features/obligations/screens/obligation-list-screen";

export default function DebtsRoute(): ReactElement {
  return <ObligationListScreen requestedTab={useLocalSearchParams<{ tab?: string }>().tab} />;
}
