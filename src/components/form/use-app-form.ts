import { useRef, useState } from "react";

import { usePreventRemove } from "expo-router";

import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { triggerHaptic } from "@/components/feedback/haptics";
import { requestConfirmation } from "@/components/feedback/overlays";
import { describeStorageError } from "@/lib/describe-storage-error";
import { logError } from "@/lib/log-error";

export interface FormSubmission {
  /** Validates and saves. Calls made while a save runs, or after the form has closed, do nothing. */
  submit: () => Promise<void>;
  isSaving: boolean;
  /** The message of the last failed save. The typed values stay. */
  saveError: string | undefined;
}

interface AppFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Resolves to the function that leaves the screen, such as `closeScreen`, or to nothing to stay. */
  save: (values: Output) => Promise<(() => void) | void>;
  /** Defaults to `describeStorageError`. */
  describeError?: (error: unknown) => string;
  /** Whether leaving with edited values asks first. Defaults to true. */
  shouldConfirmDiscard?: boolean;
}

/** A react-hook-form form with a single-flight save and a confirmation before discarding edits. */
export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  save,
  describeError = describeStorageError,
  shouldConfirmDiscard = true,
}: AppFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [saveError, setSaveError] = useState<string>();
  const [isClosing, setIsClosing] = useState(false);
  const isLocked = useRef(false);

  const allowRemoval = usePreventRemove(
    shouldConfirmDiscard && form.formState.isDirty && !isClosing,
    async ({ repeat }) => {
      const isConfirmed = await requestConfirmation({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setIsClosing(true);
      repeat();
    },
  );

  const submit = async (): Promise<void> => {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaveError(undefined);
    let leaveScreen = undefined as (() => void) | void;
    try {
      await form.handleSubmit(
        async (values) => (leaveScreen = await save(values)),
        () => triggerHaptic("error"),
      )();
    } catch (error) {
      logError("Saving a form", error);
      triggerHaptic("error");
      setSaveError(describeError(error));
    }
    if (!leaveScreen) {
      isLocked.current = false;
      return;
    }
    triggerHaptic("success");
    setIsClosing(true);
    allowRemoval();
    leaveScreen();
  };

  return { ...form, submit, saveError, isSaving: form.formState.isSubmitting };
}
