import { type ReactElement, type ReactNode, useState } from "react";

import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { Screen } from "@/components/layout/screen";
import { CurrentPinPad } from "@/features/pin-lock/components/current-pin-pad";
import { NewPinPad } from "@/features/pin-lock/components/new-pin-pad";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { closeScreen } from "@/lib/navigation";

export type PinAction = "set" | "change" | "remove" | "biometrics";

interface PinEntryProps {
  requestedAction?: string;
}

/** `requestedAction` comes from a link, so only the absence of a PIN may select `set`. */
function resolveAction(requestedAction: string | undefined, hasPin: boolean): PinAction {
  if (!hasPin) return "set";
  return requestedAction === "remove" || requestedAction === "biometrics"
    ? requestedAction
    : "change";
}

function PinEntrySteps({ requestedAction }: PinEntryProps): ReactElement {
  const { t } = useTranslation("pinLock");
  const { lock, record } = usePinLock();
  const [action] = useState(() => resolveAction(requestedAction, record !== null));
  const [isVerified, setIsVerified] = useState(false);

  const completeAction = async (write: Promise<void>): Promise<void> => {
    await write;
    showToast(t(`results.${action}`));
    closeScreen();
  };
  const continueAction = async (): Promise<void> => {
    if (action === "remove") await completeAction(lock.removePin());
    else if (action === "biometrics") await completeAction(lock.setBiometricUnlock(true));
    else setIsVerified(true);
  };

  return (
    <Screen kind="modal" title={t(`actions.${action}`)}>
      {action === "set" || isVerified ? (
        <NewPinPad onConfirmed={(pin) => completeAction(lock.setPin(pin))} />
      ) : (
        <CurrentPinPad
          title={t("steps.current.title")}
          hint={t("steps.current.hint")}
          onVerified={continueAction}
        />
      )}
    </Screen>
  );
}

export function PinEntryScreen(props: PinEntryProps): ReactNode {
  const { status, record } = usePinLock();
  // A link at launch mounts this screen before the record is read, when null does not mean "no PIN".
  return (record !== null || status === "unlocked") && <PinEntrySteps {...props} />;
}
