import type { ChangeSet } from "@/data/store/account-state";
import type { AccountStore } from "@/data/store/account-store";
import { RecordUnavailableError } from "@/domain/account-errors";
import { canRecordRow } from "@/domain/payments/permissions";
import { type RowChanges, type RowContext, findEffectiveRow } from "@/domain/payments/row-context";
import type { Payment } from "@/domain/schemas/payment";

type Changes = RowChanges & Pick<ChangeSet, "localValues" | "receipts" | "receiptUploads">;

/** Runs `buildChanges` inside the write queue, on the obligation's current rows, and commits its result. */
export function commitRows(
  store: AccountStore,
  obligationId: string,
  buildChanges: (context: RowContext) => Changes | Promise<Changes>,
): Promise<void> {
  return store.commitChanges(async ({ itemsById, userId, today }) => {
    const obligation = itemsById.get(obligationId)?.obligation;
    if (!obligation || !canRecordRow(obligation, userId, "payment"))
      throw new RecordUnavailableError("obligations", obligationId);
    const { payments } = await store.loadHistory(obligationId);
    const currentTime = store.services.getCurrentTime();
    const context = { obligation, payments, userId, today, currentTime };
    const { rows, obligation: editedObligation, ...otherChanges } = await buildChanges(context);
    return { ...otherChanges, payments: rows, obligations: editedObligation && [editedObligation] };
  });
}

/** Throws when another device has voided or corrected `correctedRow` since its form was opened. */
export function assertCorrectable(context: RowContext, correctedRow: Payment | undefined): void {
  if (correctedRow && !findEffectiveRow(context, correctedRow.id))
    throw new RecordUnavailableError("payments", correctedRow.id);
}
