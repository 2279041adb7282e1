import type { ObligationItem } from "@/domain/ledger/summary";
import { userProfileSchema } from "@/domain/schemas/user-profile";

import { type AccountState, LISTED_TABLES } from "./account-state";
import type { LocalDatabase } from "./local-database";
import type { EagerTable } from "./tables";

/** Returns the fields of `AccountState` that depend on `changedTables`, except the items. */
export function deriveTableState(
  database: LocalDatabase,
  changedTables: readonly EagerTable[],
): Partial<AccountState> {
  const { userId } = database;
  const state: Partial<AccountState> = {
    pendingChangeCount: database.getTable("outbox").size,
    hasCompletedPull: database.getTable("cursors").size > 0,
    isRecovering: database.shards.damagedShards.size > 0,
  };
  if (changedTables.includes("users"))
    state.profile =
      database.getTable("users").get(userId) ?? userProfileSchema.parse({ id: userId });
  if (changedTables.includes("localValues"))
    state.localValues = new Map(database.getTable("localValues"));
  for (const table of LISTED_TABLES) {
    if (!changedTables.includes(table)) continue;
    const records: { id: string; deleted?: boolean }[] = [...database.getTable(table).values()];
    Object.assign(state, { [table]: records.filter((record) => !record.deleted) });
  }
  return state;
}

/** Returns `previousItems` with the items of `changedIds` rebuilt; the others keep their identity. */
export function deriveItems(
  database: LocalDatabase,
  changedIds: readonly string[],
  previousItems?: ReadonlyMap<string, ObligationItem>,
): Pick<AccountState, "items" | "itemsById"> {
  const obligations = database.getTable("obligations");
  const summaries = database.getTable("summaries");
  const itemsById = new Map(previousItems);
  changedIds.forEach((id) => {
    const obligation = obligations.get(id);
    const summary = summaries.get(id)?.summary;
    if (obligation && summary && !obligation.deleted) itemsById.set(id, { obligation, summary });
    else itemsById.delete(id);
  });
  return { items: [...itemsById.values()], itemsById };
}
