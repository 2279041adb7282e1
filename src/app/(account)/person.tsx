import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { PersonScreen } from "@/features/counterparties/screens/person-screen";

export default function PersonRoute(): ReactElement {
  return <PersonScreen payee={String(useLocalSearchParams().payee ?? "")} />;
}
