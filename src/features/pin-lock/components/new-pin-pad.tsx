import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { PinPad } from "./pin-pad";

/** Asks for a new PIN twice, and starts over when the two differ. */
export function NewPinPad({
  onConfirmed,
}: {
  onConfirmed: (pin: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation("pinLock");
  const [firstEntry, setFirstEntry] = useState<string>();

  const submitPin = async (pin: string): Promise<string | void> => {
    if (firstEntry === undefined) return setFirstEntry(pin);
    if (pin === firstEntry) return onConfirmed(pin);
    setFirstEntry(undefined);
    return t("pad.mismatch");
  };
  const step = firstEntry === undefined ? "choose" : "confirm";
  return (
    <PinPad title={t(`steps.${step}.title`)} hint={t(`steps.${step}.hint`)} onSubmit={submitPin} />
  );
}
