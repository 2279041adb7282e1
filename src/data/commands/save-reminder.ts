import type { AccountStore } from "@/data/store/account-store";
import { RecordUnavailableError } from "@/domain/account-errors";
import type { Draft } from "@/domain/schemas/fields";
import type { Reminder } from "@/domain/schemas/reminder";

export function saveReminder(store: AccountStore, reminder: Draft<Reminder>): Promise<void> {
  return store.commitChanges(({ itemsById }) => {
    if (!itemsById.has(reminder.obligationId))
      throw new RecordUnavailableError("obligations", reminder.obligationId);
    return { reminders: [reminder] };
  });
}

export function deleteReminder(store: AccountStore, reminderId: string): Promise<void> {
  return store.commitChanges(({ reminders }) => ({
    reminders: reminders
      .filter((reminder) => reminder.id === reminderId)
      .map((reminder) => ({ ...reminder, deleted: true })),
  }));
}
