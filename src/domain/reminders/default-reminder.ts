import {
  type CalendarDate,
  type LocalDateTime,
  addDays,
  toCalendarDate,
  toLocalDateTime,
} from "@/domain/calendar-date";
import { getDeadline } from "@/domain/ledger/terms";
import type { LedgerTerms } from "@/domain/ledger/types";
import type { Draft } from "@/domain/schemas/fields";
import type { Reminder } from "@/domain/schemas/reminder";
import type { Preferences } from "@/domain/schemas/user-profile";

import { MILLISECONDS_PER_HOUR } from "./wall-clock";

interface FirstAlertInput {
  /** The date of the obligation's `nextDue`; absent for an undated debt. */
  nextDueDate: CalendarDate | undefined;
  terms: LedgerTerms;
  preferences: Pick<Preferences, "reminderTime" | "reminderLeadDays">;
  currentTime: number;
}

/** Returns the default `firstAt`, which is always after `currentTime`. */
export function proposeFirstAlert({
  nextDueDate,
  terms,
  preferences: { reminderTime, reminderLeadDays },
  currentTime,
}: FirstAlertInput): LocalDateTime {
  const today = toCalendarDate(currentTime);
  const now = toLocalDateTime(currentTime);
  const getAlertTime = (date: CalendarDate, dayOffset: number): LocalDateTime =>
    `${addDays(date, dayOffset)}T${reminderTime}`;
  if (!nextDueDate) return getAlertTime(today, 7);

  const deadline = getDeadline(terms, nextDueDate);
  const leadAlertTime = getAlertTime(deadline, -reminderLeadDays);
  if (leadAlertTime > now) return leadAlertTime;
  if (deadline === today) return toLocalDateTime(currentTime + MILLISECONDS_PER_HOUR);
  return getAlertTime(today, getAlertTime(today, 0) > now ? 0 : 1);
}

/** Builds a reminder that repeats daily until paid, at the user's default time and lead. */
export function buildDefaultReminder({
  id,
  obligationId,
  userId,
  ...input
}: Pick<Reminder, "id" | "obligationId" | "userId"> & FirstAlertInput): Draft<Reminder> {
  return {
    id,
    obligationId,
    userId,
    firstAt: proposeFirstAlert(input),
    anchorDueDate: input.nextDueDate,
    repeat: "daily",
    leadDays: input.preferences.reminderLeadDays,
    untilPaid: true,
    active: true,
    createdAt: input.currentTime,
    deleted: false,
  };
}
