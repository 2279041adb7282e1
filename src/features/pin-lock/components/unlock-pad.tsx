import { type ReactElement, useCallback, useEffect, useRef } from "react";

import { useTranslation } from "react-i18next";

import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { logError } from "@/lib/log-error";

import { CurrentPinPad } from "./current-pin-pad";

/** The lock screen's pad. With biometrics enabled, it also opens the system prompt once. */
export function UnlockPad(): ReactElement {
  const { t } = useTranslation("pinLock");
  const { lock, record, isAppActive } = usePinLock();
  const hasBiometrics = record?.isBiometricUnlockEnabled === true;
  const hasPrompted = useRef(false);

  const promptForBiometrics = useCallback((): void => {
    hasPrompted.current = true;
    lock
      .unlockWithBiometrics({
        promptMessage: t("biometrics.prompt"),
        cancelLabel: t("biometrics.cancel"),
      })
      .catch((error) => logError("Unlocking with biometrics", error));
  }, [lock, t]);

  // The prompt itself deactivates the app on iOS, so `hasPrompted` prevents a loop after a cancel.
  useEffect(() => {
    if (hasBiometrics && isAppActive && !hasPrompted.current) promptForBiometrics();
  }, [hasBiometrics, isAppActive, promptForBiometrics]);

  return (
    <CurrentPinPad
      title={t("unlock.title")}
      hint={t("unlock.hint")}
      onBiometrics={hasBiometrics ? promptForBiometrics : undefined}
    />
  );
}
