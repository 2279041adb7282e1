import { type LocalValueDefinition, readLocalValue } from "@/data/local-values";
import type { AccountStore } from "@/data/store/account-store";
import { listElapsedReminders, listEvictedIds } from "@/domain/reminders/inbox";
import { timestampSchema } from "@/domain/schemas/fields";
import type { InboxEntry } from "@/domain/schemas/notice";

/** The time up to which alerts have been entered in the inbox. */
const REMINDER_CURSOR: LocalValueDefinition<number | null> = {
  id: "inboxReminderCursor",
  schema: timestampSchema,
  defaultValue: null,
};

/** Enters the alerts whose time has passed, whether or not the system showed them. */
export function recordElapsedReminders(store: AccountStore): Promise<void> {
  return store.commitChanges((state) => {
    const currentTime = store.services.getCurrentTime();
    const cursor = readLocalValue(state, REMINDER_CURSOR);
    const localValues = [{ id: REMINDER_CURSOR.id, value: currentTime }];
    if (cursor === null || cursor > currentTime) return { localValues };
    const inbox = listElapsedReminders(state, cursor, currentTime);
    return inbox.length > 0 ? { inbox, localValues } : {};
  });
}

/** Adds the entries whose ids are not in the inbox yet, and resolves to them. */
export async function addInboxEntries(
  store: AccountStore,
  entries: readonly InboxEntry[],
): Promise<InboxEntry[]> {
  let newEntries: InboxEntry[] = [];
  await store.commitChanges(({ inbox }) => {
    newEntries = entries.filter((entry) => !inbox.some(({ id }) => id === entry.id));
    return { inbox: newEntries };
  });
  return newEntries;
}

export function markInboxRead(
  store: AccountStore,
  isSelected: (entry: InboxEntry) => boolean,
): Promise<void> {
  return store.commitChanges(({ inbox }) => ({
    inbox: inbox
      .filter((entry) => !entry.isRead && isSelected(entry))
      .map((entry) => ({ ...entry, isRead: true })),
  }));
}

export function evictInboxOverflow(store: AccountStore): Promise<void> {
  return store.commitChanges(({ inbox }) => ({ removedIds: { inbox: listEvictedIds(inbox) } }));
}
