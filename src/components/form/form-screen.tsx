import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";
import { useStore } from "zustand";

import { Screen, type ScreenProps } from "@/components/layout/screen";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";

import type { FormSubmission } from "./use-app-form";

/** With less height above the keyboard, the preview scrolls with the fields and leaves them room. */
const PINNED_PREVIEW_HEIGHT = 400;

interface SubmitButtonProps {
  form: FormSubmission;
  /** Defaults to "Save". */
  submitLabel?: string;
  isDestructive?: boolean;
}

/** The submit button, which confirms a save, with the error of a failed one above it. */
export function SubmitButton({
  form,
  submitLabel,
  isDestructive,
}: SubmitButtonProps): ReactElement {
  const { t } = useTranslation();
  const phase = useStore(form.phase);
  const isSaved = phase === "saved" || phase === "closing";
  return (
    <>
      {phase === "editing" && !!form.saveError && <Banner tone="danger" message={form.saveError} />}
      <Button
        label={submitLabel ?? t(isSaved ? "saved" : "actions.save")}
        icon={isSaved ? "checkmark" : undefined}
        variant={isDestructive ? "danger" : "primary"}
        isBusy={phase === "busy" || form.isPreparing}
        onPress={form.submit}
        testID="submit-button"
      />
    </>
  );
}

interface FormScreenProps extends Omit<ScreenProps, "footer">, SubmitButtonProps {
  /** A live sentence that says what saving will do. */
  preview?: string;
}

function FormLayout({
  form,
  submitLabel,
  isDestructive,
  preview,
  children,
  ...screenProps
}: FormScreenProps): ReactElement {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const { screen, fontScale } = useUnistyles().rt;
  const isPreviewPinned = (screen.height - keyboardHeight) / fontScale >= PINNED_PREVIEW_HEIGHT;
  const previewText = !!preview && (
    <AppText
      variant="footnote"
      color="muted"
      align="center"
      aria-live="polite"
      testID="form-preview"
    >
      {preview}
    </AppText>
  );
  const footer = (
    <>
      {isPreviewPinned && previewText}
      <SubmitButton form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
    </>
  );
  return (
    <Screen kind="modal" {...screenProps} footer={footer}>
      {children}
      {!isPreviewPinned && previewText}
    </Screen>
  );
}

/** A save changes the form state several times, none of which needs a render before it closes. */
export const FormScreen = memo(
  FormLayout,
  (_previousProps, { form }) => !["editing", "busy"].includes(form.phase.getState()),
);
