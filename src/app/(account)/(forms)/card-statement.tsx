import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { CardStatementScreen } from "@/features/payments/screens/card-statement-screen";

export default function CardStatementRoute(): ReactElement {
  return <CardStatementScreen {...useLocalSearchParams<{ obligationId?: string }>()} />;
}
