import { useState } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { useAppForm } from "@/components/form/use-app-form";
import { saveReminder } from "@/data/commands/save-reminder";
import { useAccount } from "@/data/hooks/use-account";
import type { ObligationItem } from "@/domain/ledger/summary";
import { advanceRule, anchorRule } from "@/domain/reminders/anchor-rule";
import { buildDefaultReminder, proposeFirstAlert } from "@/domain/reminders/default-reminder";
import { createAlertLister } from "@/domain/reminders/due-alerts";
import type { ReminderRule } from "@/domain/reminders/series";
import { getAlertFigures, hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import type { Reminder } from "@/domain/schemas/reminder";
import {
  type ReminderFormValues,
  reminderFormSchema,
  toFormValues,
} from "@/features/reminders/lib/reminder-form";
import { requestReminderPermission } from "@/features/reminders/lib/request-permission";
import { closeScreen } from "@/lib/navigation";

interface ReminderForm {
  form: ReturnType<typeof useAppForm<ReminderFormValues, ReminderRule>>;
  /** The rule that saving would store; undefined while a field is invalid. */
  rule: ReminderRule | undefined;
  /** Moves the first alert to match `leadDays`, unless the user chose its date. */
  followLeadDays: (leadDays: number) => void;
}

/** The form of `savedReminder`, or of a new reminder on `item`. */
export function useReminderForm(item: ObligationItem, savedReminder?: Reminder): ReminderForm {
  const { t } = useTranslation("reminders");
  const account = useAccount();
  const { store, services, userId } = account;
  const nextDueDate = getAlertFigures(item).nextDue?.date;
  const [reminder] = useState(
    () =>
      savedReminder ??
      buildDefaultReminder({
        id: services.createId(),
        obligationId: item.obligation.id,
        userId,
        nextDueDate,
        terms: item.obligation,
        preferences: store.getState().profile,
        currentTime: services.getCurrentTime(),
      }),
  );

  const hasUpcomingAlert = (rule: ReminderRule): boolean =>
    createAlertLister(services.getCurrentTime(), undefined)(anchorRule(rule, item), item, 1)
      .length > 0;
  const form = useAppForm({
    schema: reminderFormSchema.refine(
      (rule) => !rule.active || !hasUnpaidDue(item) || hasUpcomingAlert(rule),
      { path: ["date"], error: t("form.timePassed"), when: ({ issues }) => issues.length === 0 },
    ),
    defaultValues: toFormValues(advanceRule(reminder, item)),
    async save(rule) {
      await saveReminder(store, { ...reminder, ...anchorRule(rule, item) });
      if (rule.active) await requestReminderPermission(account);
      showToast(t("form.saved"));
      return closeScreen;
    },
  });

  const values = useWatch({ control: form.control }) as ReminderFormValues;
  const followLeadDays = (leadDays: number): void => {
    if (!nextDueDate || !values.time) return;
    const proposeAlert = (reminderLeadDays: number): string[] =>
      proposeFirstAlert({
        nextDueDate,
        terms: item.obligation,
        preferences: { reminderTime: values.time, reminderLeadDays },
        currentTime: services.getCurrentTime(),
      }).split("T");
    if (values.date !== proposeAlert(values.leadDays)[0]) return;
    const [date = "", time = ""] = proposeAlert(leadDays);
    form.setValue("date", date);
    form.setValue("time", time);
  };

  const rule = reminderFormSchema.safeParse(values).data;
  return { form, rule: rule && anchorRule(rule, item), followLeadDays };
}
