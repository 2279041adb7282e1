import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ObligationDetailScreen } from "@/features/obligation-detail/screens/obligation-detail-screen";

export default function ObligationDetailRoute(): ReactElement {
  return <ObligationDetailScreen obligationId={useLocalSearchParams<{ id: string }>().id} />;
}
