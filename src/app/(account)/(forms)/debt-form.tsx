import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import {
  type ObligationFormParams,
  ObligationFormScreen,
} from "@/features/obligation-form/screens/obligation-form-screen";

export default function ObligationFormRoute(): ReactElement {
  return <ObligationFormScreen {...useLocalSearchParams<ObligationFormParams>()} />;
}
