import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import {
  type RecordPaymentParams,
  RecordPaymentScreen,
} from "@/features/payments/screens/record-payment-screen";

export default function RecordPaymentRoute(): ReactElement {
  return <RecordPaymentScreen {...useLocalSearchParams<RecordPaymentParams>()} />;
}
