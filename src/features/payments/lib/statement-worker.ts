import { commitRows } from "@/data/commands/commit-rows";
import type { Account, AccountWorker } from "@/data/session/account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { buildStatementRepair } from "@/domain/payments/statements";
import { logError } from "@/lib/log-error";
import type { CoreServices } from "@/services/core-services";

/** One commit's records arrive through several listeners; a repair waits until they have stopped. */
const DEBOUNCE_MS = 2_000;

/**
 * Keeps each card at its statement's balance when a row dated before the statement arrives from a
 * device that had not seen it. Repairs have derived ids, so the owner's devices write the same rows.
 */
export function startStatementWorker({
  store,
  sync,
  userId,
}: Pick<Account<CoreServices>, "store" | "sync" | "userId">): AccountWorker {
  const checkedItems = new WeakSet<ObligationItem>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const repairStatements = async (): Promise<void> => {
    if (sync.state.getState().status !== "synced") return;
    for (const item of store.getState().items) {
      const { id, type, statement, ownerId, archived } = item.obligation;
      if (!statement || type !== "one_time" || ownerId !== userId) continue;
      // An archived card accepts no rows, and its refusal would end the loop.
      if (archived || checkedItems.has(item)) continue;
      await commitRows(store, id, (context) => ({ rows: buildStatementRepair(context) }));
      checkedItems.add(item);
    }
  };
  const scheduleRepair = (): void => {
    clearTimeout(timer);
    timer = setTimeout(
      () => repairStatements().catch((error) => logError("Repairing card statements", error)),
      DEBOUNCE_MS,
    );
  };

  const unsubscribers = [
    store.state.subscribe(scheduleRepair),
    sync.state.subscribe(scheduleRepair),
  ];
  return {
    stop() {
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    runInBackground: repairStatements,
  };
}
