import { z } from "zod";

import { type LocalValueDefinition, readLocalValue } from "@/data/local-values";
import type { AccountStore } from "@/data/store/account-store";
import type { CalendarDate } from "@/domain/calendar-date";
import { type Snooze, snoozeSchema } from "@/domain/reminders/alert-planner";
import { MILLISECONDS_PER_HOUR } from "@/domain/reminders/wall-clock";

export const SNOOZES: LocalValueDefinition<Snooze[]> = {
  id: "snoozes",
  schema: z.array(snoozeSchema),
  defaultValue: [],
};

/** Postpones an obligation's alert on this device by an hour, and resolves to the new time. */
export async function snoozeAlert(
  store: AccountStore,
  obligationId: string,
  dueDate: CalendarDate | undefined,
): Promise<number> {
  const currentTime = store.services.getCurrentTime();
  const fireAt = currentTime + MILLISECONDS_PER_HOUR;
  await store.commitChanges((state) => {
    const otherSnoozes = readLocalValue(state, SNOOZES).filter(
      (snooze) => snooze.fireAt > currentTime && snooze.obligationId !== obligationId,
    );
    const value = [...otherSnoozes, { obligationId, dueDate, fireAt }];
    return { localValues: [{ id: SNOOZES.id, value }] };
  });
  return fireAt;
}
