import type { ReactElement } from "react";

import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { requestConfirmation, showSaveError, showToast } from "@/components/feedback/overlays";
import { ChoiceField, SwitchField } from "@/components/form/choice-fields";
import { DateTimeField } from "@/components/form/date-time-field";
import { FormScreen } from "@/components/form/form-screen";
import { TextField } from "@/components/form/text-fields";
import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { SummaryRow } from "@/components/ui/summary-row";
import { deleteReminder } from "@/data/commands/save-reminder";
import { useAccount, useToday } from "@/data/hooks/use-account";
import { describeDue } from "@/data/reminders/alert-requests";
import type { ObligationItem } from "@/domain/ledger/summary";
import { getAlertAmount, getAlertFigures, hasUnpaidDue } from "@/domain/reminders/unpaid-dues";
import type { Reminder } from "@/domain/schemas/reminder";
import { useReminderForm } from "@/features/reminders/hooks/use-reminder-form";
import { listLeadOptions } from "@/features/reminders/lib/reminder-form";

import { AlertPreview } from "./alert-preview";
import { MissingPermissionBanner } from "./permission-banners";

const REPEAT_ORDER = ["none", "daily", "weekly", "monthly", "hourly_n"] as const;

interface ReminderEditorProps {
  item: ObligationItem;
  reminder: Reminder | undefined;
  onDeleted: () => void;
}

export function ReminderEditor({ item, reminder, onDeleted }: ReminderEditorProps): ReactElement {
  const { t } = useTranslation(["reminders", "common"]);
  const { store } = useAccount();
  const today = useToday();
  const { form, rule, followLeadDays } = useReminderForm(item, reminder);
  const { control } = form;
  const [repeat, untilPaid] = useWatch({ control, name: ["repeat", "untilPaid"] });
  const { name, balanceType } = item.obligation;
  const dueDate = getAlertFigures(item).nextDue?.date;
  const { amount } = getAlertAmount(item, dueDate, today);
  const untilPaidHint = untilPaid
    ? t(repeat === "none" ? "form.untilPaidDaily" : "form.untilPaidOn")
    : t(dueDate ? "form.untilPaidOff" : "form.untilPaidOffUndated");

  const confirmDeletion = async (reminderId: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("form.deleteTitle"),
      message: t("form.deleteMessage"),
      confirmLabel: t("common:actions.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteReminder(store, reminderId);
    showToast(t("form.deleted"));
    onDeleted();
  };
  const deleteButton = reminder && (
    <IconButton
      icon="trash-outline"
      label={t("form.delete")}
      onPress={() => confirmDeletion(reminder.id).catch(showSaveError)}
    />
  );

  return (
    <FormScreen
      title={t(reminder ? "form.editTitle" : "form.addTitle")}
      form={form}
      headerActions={deleteButton}
    >
      <SummaryRow
        icon={getObligationIcon(item.obligation)}
        title={name}
        subtitle={
          hasUnpaidDue(item)
            ? describeDue({ balanceType, amount, dueDate, alertDate: today })
            : undefined
        }
      />
      <MissingPermissionBanner />
      <Row gap="md" align="flex-start" isWrapping>
        <Column style={styles.dateColumn}>
          <DateTimeField control={control} name="date" mode="date" label={t("form.date")} />
        </Column>
        <Column style={styles.timeColumn}>
          <DateTimeField control={control} name="time" mode="time" label={t("form.time")} />
        </Column>
      </Row>
      <ChoiceField
        control={control}
        name="repeat"
        label={t("form.repeat")}
        options={REPEAT_ORDER.map((value) => ({ value, label: t(`form.repeats.${value}`) }))}
      />
      {repeat === "hourly_n" && (
        <TextField
          control={control}
          name="everyHours"
          label={t("form.everyHours")}
          inputMode="numeric"
          selectTextOnFocus
        />
      )}
      {!!dueDate && (
        <ChoiceField
          control={control}
          name="leadDays"
          label={t("form.leadDays")}
          options={listLeadOptions()}
          onSelect={followLeadDays}
        />
      )}
      <Column gap="none">
        <SwitchField
          control={control}
          name="untilPaid"
          label={t("form.untilPaid")}
          hint={untilPaidHint}
        />
        {reminder && <SwitchField control={control} name="active" label={t("form.active")} />}
      </Column>
      <AlertPreview rule={rule} item={item} />
    </FormScreen>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  dateColumn: { flexGrow: 3, flexShrink: 1, flexBasis: 184 * runtime.fontScale },
  timeColumn: { flexGrow: 2, flexBasis: 124 * runtime.fontScale },
}));
