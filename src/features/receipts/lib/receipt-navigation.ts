import { router } from "expo-router";

import type { Receipt } from "@/domain/schemas/receipt";

export type ReceiptTarget = Pick<Receipt, "obligationId" | "paymentId">;

export function getReceiptHref({ obligationId, paymentId }: ReceiptTarget): string {
  return `/receipt?${new URLSearchParams({ obligationId, paymentId })}`;
}

/** Opens the payment's receipt or, when it has none, the choice of attaching one. */
export function openReceipt(target: ReceiptTarget): void {
  router.navigate(getReceiptHref(target));
}
