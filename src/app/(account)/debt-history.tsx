import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ObligationHistoryScreen } from "@/features/obligation-detail/screens/obligation-history-screen";

export default function ObligationHistoryRoute(): ReactElement {
  return <ObligationHistoryScreen {...useLocalSearchParams<{ obligationId?: string }>()} />;
}
