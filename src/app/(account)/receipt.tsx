import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import { ReceiptScreen } from "@/features/receipts/screens/receipt-screen";

export default function ReceiptRoute(): ReactElement {
  const { obligationId = "", paymentId = "" } = useLocalSearchParams<Record<string, string>>();
  return <ReceiptScreen obligationId={obligationId} paymentId={paymentId} />;
}
