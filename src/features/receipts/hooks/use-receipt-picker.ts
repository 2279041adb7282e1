import { useEffect, useEffectEvent, useState } from "react";

import { useMutation } from "@tanstack/react-query";

import { triggerHaptic } from "@/components/feedback/haptics";
import { useAccount } from "@/data/hooks/use-account";
import {
  type ActivePick,
  clearInterruptedPick,
  getInterruptedPick,
  writeActivePick,
} from "@/features/receipts/lib/active-pick";
import { logError } from "@/lib/log-error";
import type { ReceiptImage, ReceiptSource } from "@/services/receipts/receipt-picker";

export interface ReceiptPickerState {
  /** `formValues` are returned as `resumedFormValues` if the app is destroyed during the pick. */
  pickImage: (source: ReceiptSource, formValues?: ActivePick["formValues"]) => void;
  resumedFormValues: ActivePick["formValues"];
  isBusy: boolean;
  error: Error | null;
}

/** Picks receipts for the screen at `href`, and resumes the pick that this screen was destroyed in. */
export function useReceiptPicker(
  href: string,
  onImage: (image: ReceiptImage) => Promise<void> | void,
): ReceiptPickerState {
  const { store, services } = useAccount();
  const [resumedPick] = useState(() => {
    const pick = getInterruptedPick(store);
    return pick?.href === href ? pick : null;
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (requestImage: () => Promise<ReceiptImage | null>) => requestImage(),
    onSuccess: (image) => (image ? onImage(image) : undefined),
    onError(pickError) {
      logError("Picking a receipt", pickError);
      triggerHaptic("error");
    },
    gcTime: 0,
  });

  const resumePick = useEffectEvent(() => {
    clearInterruptedPick(store);
    mutate(() => services.receiptPicker.takePendingImage());
  });
  useEffect(() => {
    if (resumedPick) resumePick();
  }, [resumedPick]);

  return {
    pickImage: (source, formValues) =>
      mutate(async () => {
        await writeActivePick(store, { href, formValues });
        return services.receiptPicker.pickImage(source).finally(() => writeActivePick(store, null));
      }),
    resumedFormValues: resumedPick?.formValues,
    isBusy: isPending,
    error,
  };
}
