import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { countTriesBeforeLockout } from "@/domain/pin/pin-policy";
import { useLockoutSeconds } from "@/features/pin-lock/hooks/use-lockout-seconds";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { formatCountdown } from "@/features/pin-lock/lib/format-countdown";

import { PinPad, type PinPadProps } from "./pin-pad";

interface CurrentPinPadProps extends Pick<PinPadProps, "title" | "hint" | "onBiometrics"> {
  onVerified?: () => Promise<void>;
}

/** Asks for the current PIN. The lock screen and the PIN settings share one count of failures. */
export function CurrentPinPad({ onVerified, ...padProps }: CurrentPinPadProps): ReactElement {
  const { t } = useTranslation("pinLock");
  const { lock, record } = usePinLock();
  const lockoutSeconds = useLockoutSeconds(record);

  const submitPin = async (pin: string): Promise<string | void> => {
    if (await lock.verifyPin(pin)) return onVerified?.();
    const count = countTriesBeforeLockout(lock.state.getState().record);
    return count > 0 ? t("pad.incorrectWithTries", { count }) : t("pad.incorrect");
  };
  return (
    <PinPad
      {...padProps}
      disabledReason={
        lockoutSeconds > 0
          ? t("pad.lockout", { countdown: formatCountdown(lockoutSeconds) })
          : undefined
      }
      onSubmit={submitPin}
    />
  );
}
