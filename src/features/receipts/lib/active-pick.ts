import { z } from "zod";

import { type LocalValueDefinition, readLocalValue, writeLocalValue } from "@/data/local-values";
import type { AccountStore } from "@/data/store/account-store";
import { logError } from "@/lib/log-error";

const activePickSchema = z.object({
  /** The screen that opened the picker. */
  href: z.string(),
  formValues: z.record(z.string(), z.string()).optional(),
});

export type ActivePick = z.infer<typeof activePickSchema>;

/** Stored while the camera or the gallery is open, since Android may destroy the app meanwhile. */
const ACTIVE_PICK: LocalValueDefinition<ActivePick | null> = {
  id: "activeReceiptPick",
  schema: activePickSchema.nullable(),
  defaultValue: null,
};

/** The pick that the previous process left, until its screen has taken it over. */
const interruptedPicks = new WeakMap<AccountStore, ActivePick | null>();

export function writeActivePick(store: AccountStore, pick: ActivePick | null): Promise<void> {
  return writeLocalValue(store, ACTIVE_PICK, pick).catch((error) =>
    logError("Storing the active pick", error),
  );
}

/** The first call moves the pick from storage to memory, so that only one launch resumes it. */
export function getInterruptedPick(store: AccountStore): ActivePick | null {
  let pick = interruptedPicks.get(store);
  if (pick === undefined) {
    interruptedPicks.set(store, (pick = readLocalValue(store.getState(), ACTIVE_PICK)));
    if (pick) void writeActivePick(store, null);
  }
  return pick;
}

export function clearInterruptedPick(store: AccountStore): void {
  interruptedPicks.set(store, null);
}
