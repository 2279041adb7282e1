import type { AccountStore } from "@/data/store/account-store";
import { buildDefaultReminder } from "@/domain/reminders/default-reminder";

/**
 * Gives each of the user's memberships one default reminder. Its id derives from the share's, so a
 * second device adds no other, and a deleted one stays deleted.
 */
export function addMemberReminders(store: AccountStore): Promise<void> {
  return store.commitChanges(({ userId, shares, itemsById, reminders, profile }) => ({
    hasDerivedIds: true,
    reminders: shares.flatMap(({ id: shareId, obligationId, memberId, status }) => {
      const id = `share-${shareId}`;
      const item = memberId === userId && status === "accepted" && itemsById.get(obligationId);
      if (!item || store.database.getTable("reminders").has(id)) return [];
      const reminder = buildDefaultReminder({
        id,
        obligationId,
        userId,
        nextDueDate: (item.summary.alertFigures ?? item.summary).nextDue?.date,
        terms: item.obligation,
        preferences: profile,
        currentTime: store.services.getCurrentTime(),
      });
      // A returning member's earlier reminder applies again, so the default is only marked as handled.
      return {
        ...reminder,
        deleted: reminders.some((other) => other.obligationId === obligationId),
      };
    }),
  }));
}
