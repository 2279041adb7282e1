import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import {
  type AdjustmentParams,
  AdjustmentScreen,
} from "@/features/payments/screens/adjustment-screen";

export default function AddChargeRoute(): ReactElement {
  return <AdjustmentScreen {...useLocalSearchParams<AdjustmentParams>()} />;
}
