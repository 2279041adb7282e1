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

/** A local save ends sooner, and so neither flashes a spinner nor waits for the form to render. */
const BUSY_DELAY_MS = 150;

export interface FormSubmission {
  /** Validates and saves. Calls made while a save runs, or after the form has closed, do nothing. */
  submit: () => Promise<void>;
  /** Whether a save has been running for long enough to show progress. */
  isSaving: boolean;
  /** Whether the screen keeps its content: in the first moments of a save, and while it closes. */
  isFrozen: boolean;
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
  const [phase, setPhase] = useState<"editing" | "submitting" | "busy" | "closing">("editing");
  const isLocked = useRef(false);

  const allowRemoval = usePreventRemove(
    shouldConfirmDiscard && form.formState.isDirty && phase !== "closing",
    async ({ repeat }) => {
      const isConfirmed = await requestConfirmation({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setPhase("closing");
      repeat();
    },
  );

  const submit = async (): Promise<void> => {
    if (isLocked.current) return;
    isLocked.current = true;
    setSaveError(undefined);
    setPhase("submitting");
    const busyTimer = setTimeout(() => setPhase("busy"), BUSY_DELAY_MS);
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
    clearTimeout(busyTimer);
    if (!leaveScreen) {
      isLocked.current = false;
      setPhase("editing");
      return;
    }
    triggerHaptic("success");
    setPhase("closing");
    allowRemoval();
    leaveScreen();
  };

  return {
    ...form,
    submit,
    saveError,
    isSaving: phase === "busy",
    isFrozen: phase === "submitting" || phase === "closing",
  };
}
