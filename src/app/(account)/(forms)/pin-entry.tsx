import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { PinEntryScreen } from "@/features/pin-lock/screens/pin-entry-screen";

export default function PinEntryRoute(): ReactElement {
  return <PinEntryScreen requestedAction={useLocalSearchParams<{ action?: string }>().action} />;
}
