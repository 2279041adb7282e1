import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ShareScreen } from "@/features/sharing/screens/share-screen";

export default function ShareRoute(): ReactElement {
  const { obligationId } = useLocalSearchParams<{ obligationId?: string }>();
  return <ShareScreen obligationId={obligationId} />;
}
