import type { AccountStore } from "@/data/store/account-store";
import { RecordUnavailableError } from "@/domain/account-errors";

/** Archives, unarchives or deletes an obligation of the user's own. */
export function setObligationFlags(
  store: AccountStore,
  obligationId: string,
  flags: { archived: boolean } | { deleted: true },
): Promise<void> {
  return store.commitChanges(({ itemsById, userId }) => {
    const obligation = itemsById.get(obligationId)?.obligation;
    if (obligation?.ownerId !== userId)
      throw new RecordUnavailableError("obligations", obligationId);
    return { obligations: [{ ...obligation, ...flags }] };
  });
}
