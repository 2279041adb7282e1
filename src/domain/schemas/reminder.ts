import { z } from "zod";

import { calendarDateSchema, deletableRecordShape, idSchema, localDateTimeSchema } from "./fields";

export const REMINDER_REPEATS = ["none", "hourly_n", "daily", "weekly", "monthly"] as const;
export const leadDaysSchema = z.int().min(0).max(7);

export const reminderSchema = z
  .object({
    ...deletableRecordShape,
    obligationId: idSchema,
    userId: idSchema,
    firstAt: localDateTimeSchema,
    /** The date of `nextDue` when the reminder was saved; absent for an undated debt. */
    anchorDueDate: calendarDateSchema.optional(),
    repeat: z.enum(REMINDER_REPEATS),
    everyHours: z.int().min(1).max(24).optional(),
    leadDays: leadDaysSchema,
    untilPaid: z.boolean(),
    active: z.boolean(),
  })
  .refine(
    (value) => value.repeat !== "hourly_n" || value.everyHours !== undefined,
    "everyHours is required when repeat is hourly_n",
  );

export type Reminder = z.infer<typeof reminderSchema>;
