import { useContext, useState } from "react";

import { usePreventRemove } from "expo-router";

import { zodResolver } from "@hookform/resolvers/zod";
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { type StoreApi, createStore, useStore } from "zustand";

import { triggerHaptic } from "@/components/feedback/haptics";
import { requestConfirmation } from "@/components/feedback/overlays";
import { waitForPaint } from "@/lib/async/wait-for-paint";
import { describeStorageError } from "@/lib/describe-storage-error";
import { logError } from "@/lib/log-error";
import { ScreenUpdatesContext } from "@/lib/screen-updates";

/** A local save ends sooner, and so flashes no spinner. */
const BUSY_DELAY_MS = 150;

/** `submitting` becomes `busy` after `BUSY_DELAY_MS`. `saved` lasts one frame. */
type SubmissionPhase = "editing" | "submitting" | "busy" | "saved" | "closing" | "discarded";

export interface FormSubmission {
  /** Validates and saves. Calls made while a save runs, or after the form has closed, do nothing. */
  submit: () => Promise<void>;
  /** A store, so that a change of phase renders only the submit button. */
  phase: StoreApi<SubmissionPhase>;
  /** Disables the submit button while an input is still being prepared. */
  isPreparing?: boolean;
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
  const [lastAttempt, setLastAttempt] = useState<{ saveError?: string }>();
  const [phase] = useState(() => createStore<SubmissionPhase>(() => "editing"));
  const isLeaving = useStore(phase, (current) => current === "closing" || current === "discarded");
  const screenUpdates = useContext(ScreenUpdatesContext);
  const setPhase = (nextPhase: SubmissionPhase): void => {
    phase.setState(nextPhase);
    screenUpdates?.setDelayReason("isSaving", nextPhase !== "editing");
  };

  const allowRemoval = usePreventRemove(
    shouldConfirmDiscard && form.formState.isDirty && !isLeaving,
    async ({ repeat }) => {
      const isConfirmed = await requestConfirmation({
        title: t("discard.title"),
        message: t("discard.message"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setPhase("discarded");
      repeat();
    },
  );

  const submit = async (): Promise<void> => {
    if (phase.getState() !== "editing") return;
    setPhase("submitting");
    const busyTimer = setTimeout(() => setPhase("busy"), BUSY_DELAY_MS);
    let leaveScreen = undefined as (() => void) | void;
    let saveError: string | undefined;
    try {
      await form.handleSubmit(
        async (values) => (leaveScreen = await save(values)),
        () => triggerHaptic("error"),
      )();
    } catch (error) {
      logError("Saving a form", error);
      triggerHaptic("error");
      saveError = describeError(error);
    }
    clearTimeout(busyTimer);
    if (!leaveScreen) {
      setPhase("editing");
      // A new object, so that the screen renders what it skipped during the save.
      setLastAttempt({ saveError });
      return;
    }
    triggerHaptic("success");
    setPhase("saved");
    // Navigation renders two screens, for which the confirmation must not wait.
    await waitForPaint();
    setPhase("closing");
    allowRemoval();
    leaveScreen();
  };

  return { ...form, submit, phase, saveError: lastAttempt?.saveError };
}
