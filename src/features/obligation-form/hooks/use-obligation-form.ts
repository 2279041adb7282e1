import { useEffect, useMemo, useState } from "react";

import { router } from "expo-router";

import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { type FormSubmission, useAppForm } from "@/components/form/use-app-form";
import { createObligation, editObligation } from "@/data/commands/save-obligation";
import { useAccount, useAccountState, useToday } from "@/data/hooks/use-account";
import type { CalendarDate } from "@/domain/calendar-date";
import { computeLedger } from "@/domain/ledger/compute-ledger";
import type { Ledger } from "@/domain/ledger/types";
import { findTermsError } from "@/domain/obligations/validate-terms";
import {
  type Submission,
  createFormSchema,
  submissionSchema,
} from "@/features/obligation-form/lib/form-schema";
import { type FormValues, getDueMode } from "@/features/obligation-form/lib/form-values";
import {
  type EditTarget,
  type Outcome,
  predictOutcome,
} from "@/features/obligation-form/lib/predict-outcome";
import { requestReminderPermission } from "@/features/reminders/lib/request-permission";
import { closeScreen } from "@/lib/navigation";

export interface ObligationFormModel {
  form: UseFormReturn<FormValues, unknown, Submission> & FormSubmission;
  values: FormValues;
  target: EditTarget | undefined;
  /** Undefined while the terms are incomplete or invalid. */
  preview: (Outcome & { ledger: Ledger }) | undefined;
  /** The state of the "Remind me" switch; undefined when the obligation already has a reminder. */
  shouldRemind: boolean | undefined;
}

/** Valid text for the fields that do not affect the terms, so that they never hide the preview. */
const PREVIEW_OVERRIDES = { name: "-", payee: "", notes: "" };

function buildPreview(
  values: FormValues,
  target: EditTarget | undefined,
  today: CalendarDate,
): ObligationFormModel["preview"] {
  const submission = submissionSchema.safeParse({ ...values, ...PREVIEW_OVERRIDES }).data;
  const outcome = submission && predictOutcome(submission, target, today);
  if (!outcome || findTermsError(outcome.terms)) return undefined;
  return { ...outcome, ledger: computeLedger(outcome.terms, outcome.rows, today) };
}

export function useObligationForm(
  defaultValues: FormValues,
  target?: EditTarget,
): ObligationFormModel {
  const { t } = useTranslation();
  const account = useAccount();
  const today = useToday();
  const [newId] = useState(() => account.services.createId());
  const hasReminder = useAccountState(({ reminders }) =>
    reminders.some(({ obligationId }) => obligationId === target?.obligation.id),
  );

  // The default is on when saving gives the obligation its first due date.
  const resolveShouldRemind = (choice: boolean | null, isDated: boolean): boolean | undefined =>
    hasReminder ? undefined : (choice ?? (isDated && !target?.baseline.input.dueDate));

  const save = async ({ input, scope, shouldRemind: choice }: Submission): Promise<() => void> => {
    const shouldRemind = !!resolveShouldRemind(choice, !!(input.dueDay ?? input.dueDate));
    const options = { newId, shouldRemind };
    const savedId = target
      ? await editObligation(
          account.store,
          target.obligation.id,
          { baseline: target.baseline, input, scope },
          options,
        )
      : await createObligation(account.store, input, options);
    return () => {
      if (savedId === newId) router.replace(`/debt/${savedId}`);
      else closeScreen();
      showToast(t("saved"));
      if (shouldRemind) void requestReminderPermission(account);
    };
  };

  const form = useAppForm({
    schema: createFormSchema((submission) =>
      findTermsError(predictOutcome(submission, target, today).terms),
    ),
    defaultValues,
    save,
  });
  const values = useWatch({ control: form.control }) as FormValues;

  // An error can depend on other fields, and react-hook-form revalidates only the changed one.
  const {
    trigger,
    phase,
    formState: { isSubmitted },
  } = form;
  useEffect(() => {
    if (isSubmitted && phase.getState() === "editing") void trigger();
  }, [values, isSubmitted, phase, trigger]);

  const preview = useMemo(() => buildPreview(values, target, today), [values, target, today]);
  return {
    form,
    values,
    target,
    preview,
    shouldRemind: resolveShouldRemind(values.shouldRemind, getDueMode(values) !== "none"),
  };
}
