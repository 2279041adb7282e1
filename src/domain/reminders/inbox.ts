import { toCalendarDate } from "@/domain/calendar-date";
import type { ObligationItem } from "@/domain/ledger/summary";
import { LIMITS } from "@/domain/limits";
import type { InboxEntry } from "@/domain/schemas/notice";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Preferences } from "@/domain/schemas/user-profile";

import { type DueAlert, compareFireTimes, createAlertLister } from "./due-alerts";
import { getAlertAmount } from "./unpaid-dues";
import { MILLISECONDS_PER_HOUR, getEpochDay, toWallMinute } from "./wall-clock";

const INBOX_CAPACITY = 200;
const MAXIMUM_LOOKBACK_MS = 30 * 24 * MILLISECONDS_PER_HOUR;

interface ReminderState {
  itemsById: ReadonlyMap<string, ObligationItem>;
  reminders: readonly Reminder[];
  profile: Pick<Preferences, "quietHours">;
}

function toInboxEntry({ item, dueDate, fireAt }: DueAlert, id: string): InboxEntry {
  const { id: obligationId, name } = item.obligation;
  const { amount } = getAlertAmount(item, dueDate, toCalendarDate(fireAt));
  const kind = "reminder";
  return { id, kind, obligationId, name, amount, date: dueDate, createdAt: fireAt, isRead: false };
}

/** Returns one entry per unpaid due, for its latest alert in (`afterTime`, `currentTime`]. */
export function listElapsedReminders(
  { itemsById, reminders, profile }: ReminderState,
  afterTime: number,
  currentTime: number,
): InboxEntry[] {
  const startTime = Math.max(afterTime, currentTime - MAXIMUM_LOOKBACK_MS);
  const listAlerts = createAlertLister(startTime, profile.quietHours);
  const todayEpochDay = getEpochDay(toWallMinute(currentTime));
  const alerts = reminders.flatMap((reminder) => {
    const item = itemsById.get(reminder.obligationId);
    return (item ? listAlerts(reminder, item, 0, todayEpochDay) : []).filter(
      ({ fireAt }) => fireAt > reminder.updatedAt && fireAt <= currentTime,
    );
  });
  const latestAlerts = new Map<string, DueAlert>();
  for (const alert of alerts.sort(compareFireTimes)) {
    const id = `reminder_${alert.dueDate ?? "undated"}_${alert.item.obligation.id}`;
    latestAlerts.set(id.slice(0, LIMITS.idLength), alert);
  }
  return Array.from(latestAlerts, ([id, alert]) => toInboxEntry(alert, id));
}

/** Returns whether `entry` is unread and the user's only record of a change that was not kept. */
export function isUnreadLossNotice({ kind, isRead }: InboxEntry): boolean {
  return (
    !isRead &&
    (kind === "change_refused" || kind === "edit_superseded" || kind === "storage_damaged")
  );
}

export function sortNewestFirst(inbox: readonly InboxEntry[]): InboxEntry[] {
  return inbox.slice().sort((left, right) => right.createdAt - left.createdAt);
}

/** Returns the ids of the oldest entries past the capacity. An unread data loss notice is exempt. */
export function listEvictedIds(inbox: readonly InboxEntry[]): string[] {
  if (inbox.length <= INBOX_CAPACITY) return [];
  return sortNewestFirst(inbox.filter((entry) => !isUnreadLossNotice(entry)))
    .slice(INBOX_CAPACITY)
    .map((entry) => entry.id);
}

export function countUnread(inbox: readonly InboxEntry[]): number {
  return inbox.filter((entry) => !entry.isRead).length;
}
