import { type ReactElement, useRef, useState } from "react";

import { AccessibilityInfo } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { triggerHaptic } from "@/components/feedback/haptics";
import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/stack";
import { PIN_LENGTH } from "@/domain/pin/pin-policy";
import { useIsCompactHeight } from "@/features/pin-lock/hooks/use-is-compact-height";
import { logError } from "@/lib/log-error";

import { DigitBoxes } from "./digit-boxes";
import { Keypad } from "./keypad";

export interface PinPadProps {
  title: string;
  hint?: string;
  /** Disables the keypad and is shown in place of any other message. */
  disabledReason?: string;
  /** Receives the complete PIN. Resolves to an error message to reject it. */
  onSubmit: (pin: string) => Promise<string | void>;
  onBiometrics?: () => void;
}

export function PinPad({
  title,
  hint,
  disabledReason,
  onSubmit,
  onBiometrics,
}: PinPadProps): ReactElement {
  const { t } = useTranslation("pinLock");
  const isCompact = useIsCompactHeight();
  // Several taps can arrive between two renders, so the handlers read the digits from a ref.
  const digits = useRef("");
  const [digitCount, setDigitCount] = useState(0);
  const [submitError, setSubmitError] = useState<string>();
  const [rejectionCount, setRejectionCount] = useState(0);

  const setDigits = (value: string): void => {
    digits.current = value;
    setDigitCount(value.length);
  };
  const editDigits = async (value: string): Promise<void> => {
    if (digits.current.length === PIN_LENGTH) return;
    setSubmitError(undefined);
    setDigits(value);
    if (value.length < PIN_LENGTH) return;
    const message = await onSubmit(value).catch((error) => {
      logError("Submitting a PIN", error);
      return t("pad.storageFailed");
    });
    setDigits("");
    triggerHaptic(message ? "error" : "success");
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    setSubmitError(message);
    setRejectionCount((count) => count + 1);
  };

  const errorMessage = disabledReason ?? submitError;
  return (
    <Column gap={isCompact ? "md" : "gutter"}>
      <Column align="center" gap="md">
        <Bird pose={disabledReason ? "overdue" : "calm"} size={isCompact ? 52 : 96} />
        <AppText variant="figure" align="center" role="heading">
          {title}
        </AppText>
      </Column>
      <Column gap="md">
        <DigitBoxes
          digitCount={digitCount}
          rejectionCount={rejectionCount}
          isInvalid={!!errorMessage}
        />
        <AppText
          variant="footnote"
          color={errorMessage ? "danger" : "muted"}
          align="center"
          style={styles.message}
        >
          {errorMessage ?? hint}
        </AppText>
      </Column>
      <Keypad
        isDisabled={!!disabledReason}
        onDigit={(digit) => editDigits(digits.current + digit)}
        onBackspace={() => editDigits(digits.current.slice(0, -1))}
        onBiometrics={onBiometrics}
      />
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Two lines are reserved, so that a message does not move the keys under the user's thumb.
  message: { minHeight: 2 * theme.typography.footnote.lineHeight },
}));
