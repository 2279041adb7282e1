import { Fragment, type ReactElement, type ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { FormScreen } from "@/components/form/form-screen";
import { Disclosure } from "@/components/ui/disclosure";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAccountState, useToday } from "@/data/hooks/use-account";
import type { ObligationFormModel } from "@/features/obligation-form/hooks/use-obligation-form";
import { describeOutcome } from "@/features/obligation-form/lib/describe-outcome";
import { type FieldId, getFieldLayout } from "@/features/obligation-form/lib/field-layout";
import { getDueMode } from "@/features/obligation-form/lib/form-values";
import { getTemplate } from "@/features/obligation-form/lib/templates";
import { TrueCostCard } from "@/features/payoff/components/true-cost-card";
import { formatTime } from "@/lib/format-date";

import { ObligationField } from "./obligation-field";

function ReminderSwitch({ form, values, shouldRemind }: ObligationFormModel): ReactNode {
  const { t } = useTranslation("obligationForm");
  const { reminderLeadDays, reminderTime } = useAccountState((state) => state.profile);
  if (shouldRemind === undefined) return null;
  const time = formatTime(reminderTime);
  const datedText =
    reminderLeadDays === 0
      ? t("reminder.sameDay", { time })
      : t("reminder.lead", { count: reminderLeadDays, time });
  return (
    <SwitchRow
      icon="alarm-outline"
      title={t("reminder.title")}
      subtitle={getDueMode(values) === "none" ? t("reminder.undated") : datedText}
      value={shouldRemind}
      onChange={(isOn) => form.setValue("shouldRemind", isOn, { shouldDirty: true })}
    />
  );
}

interface ObligationFormProps {
  model: ObligationFormModel;
  /** Focuses the template's first question whenever this becomes true. */
  shouldFocus?: boolean;
  /** Rendered above the fields. */
  children?: ReactNode;
}

export function ObligationForm({
  model,
  shouldFocus,
  children,
}: ObligationFormProps): ReactElement {
  const { t } = useTranslation("obligationForm");
  const today = useToday();
  const { form, values, target, preview } = model;
  const { promotedFields, focusedField = "amount" } = getTemplate(values.templateId);
  const { primaryFields, secondaryFields } = getFieldLayout(values.type, promotedFields);
  const previousLedger = preview?.plan?.kind === "update" ? target?.summary : undefined;
  const previewText =
    preview && describeOutcome(preview.terms, preview.ledger, previousLedger, today);
  const { errors } = form.formState;
  const renderField = (fieldId: FieldId): ReactElement => (
    <ObligationField
      key={fieldId}
      fieldId={fieldId}
      model={model}
      autoFocus={shouldFocus && fieldId === focusedField}
    />
  );
  return (
    <FormScreen
      title={t(target ? "editTitle" : "addTitle")}
      form={form}
      preview={Object.keys(errors).length > 0 ? t("errors.summary") : previewText}
      testID="obligation-form"
    >
      {children}
      {/* `autoFocus` acts on mount only, so the key remounts the fields. */}
      <Fragment key={String(shouldFocus)}>{primaryFields.map(renderField)}</Fragment>
      <ReminderSwitch {...model} />
      <Disclosure isExpansionRequired={secondaryFields.some((id) => id in errors)}>
        {secondaryFields.map(renderField)}
      </Disclosure>
      {preview?.terms.principal !== undefined && <TrueCostCard terms={preview.terms} />}
    </FormScreen>
  );
}
