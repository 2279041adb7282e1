import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ObligationScheduleScreen } from "@/features/obligation-detail/screens/obligation-schedule-screen";

export default function ObligationScheduleRoute(): ReactElement {
  return <ObligationScheduleScreen {...useLocalSearchParams<{ obligationId?: string }>()} />;
}
