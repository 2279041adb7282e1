import { useMutation } from "@tanstack/react-query";

import { triggerHaptic } from "@/components/feedback/haptics";
import { showToast } from "@/components/feedback/overlays";
import { useAccount } from "@/data/hooks/use-account";
import { describeSharingError } from "@/features/sharing/lib/describe-sharing-error";
import type { BackendServices } from "@/services/core-services";

/** Resolves to the message that confirms its success. */
export type SharingRequest = (services: BackendServices) => Promise<string>;

/** Sends online-only requests and reports each outcome in a toast. */
export function useSharingRequest(): {
  sendRequest: (request: SharingRequest) => void;
  isPending: boolean;
} {
  const { services, sync } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: (request: SharingRequest) => request(services),
    onSuccess: (message) => {
      triggerHaptic("success");
      showToast(message);
      // The result arrives by a pull, which may be waiting out a backoff.
      void sync.syncNow();
    },
    onError: (error) => showToast(describeSharingError(error), { isError: true }),
  });
  return { sendRequest: mutate, isPending };
}
