import { z } from "zod";

import type { ReminderRule } from "@/domain/reminders/series";
import { timeOfDaySchema } from "@/domain/schemas/fields";
import { REMINDER_REPEATS, leadDaysSchema } from "@/domain/schemas/reminder";
import { createIntegerField, dateField } from "@/lib/form-fields";
import { i18n } from "@/lib/i18n";

const commonFields = z.object({
  date: dateField,
  time: z.string().refine((time) => timeOfDaySchema.safeParse(time).success, {
    error: () => i18n.t("reminders:form.timeRequired"),
  }),
  leadDays: leadDaysSchema,
  untilPaid: z.boolean(),
  active: z.boolean(),
});

export const reminderFormSchema = z
  .discriminatedUnion("repeat", [
    commonFields.extend({ repeat: z.literal("hourly_n"), everyHours: createIntegerField(1, 24) }),
    commonFields.extend({
      repeat: z.enum(REMINDER_REPEATS).exclude(["hourly_n"]),
      everyHours: z.string().transform(() => undefined),
    }),
  ])
  .transform(({ date, time, ...fields }): ReminderRule => ({
    ...fields,
    firstAt: `${date}T${time}`,
  }));

export type ReminderFormValues = z.input<typeof reminderFormSchema>;

export function toFormValues(rule: ReminderRule): ReminderFormValues {
  const { firstAt, repeat, everyHours = 1, leadDays, untilPaid, active } = rule;
  const [date = "", time = ""] = firstAt.split("T");
  return { date, time, repeat, everyHours: String(everyHours), leadDays, untilPaid, active };
}

/** Returns the choices of 0 to 7 lead days. */
export function listLeadOptions(): { value: number; label: string }[] {
  return Array.from({ length: 8 }, (_, value) => ({
    value,
    label: value === 0 ? i18n.t("reminders:form.sameDay") : String(value),
  }));
}
