import type { AccountStore } from "@/data/store/account-store";
import { buildUndo } from "@/domain/payments/payment-rows";
import type { Payment } from "@/domain/schemas/payment";

import { commitRows } from "./commit-rows";

/** Voids a row of any kind, with the fee or bill difference recorded with it. See `canUndoRow`. */
export function undoPayment(
  store: AccountStore,
  { id, obligationId }: Pick<Payment, "id" | "obligationId">,
): Promise<void> {
  return commitRows(store, obligationId, (context) => buildUndo(context, id));
}
