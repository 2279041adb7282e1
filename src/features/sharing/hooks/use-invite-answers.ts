import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/components/feedback/overlays";
import type { Share } from "@/domain/schemas/share";
import { acceptInvitesContract, declineInvitesContract } from "@/domain/sharing/contracts";

import { useSharingRequest } from "./use-sharing-request";

interface InviteAnswers {
  acceptInvites: () => void;
  declineInvites: () => Promise<void>;
  isAccepting: boolean;
  isDeclining: boolean;
}

/** Answers all of `invites`, which one owner sent, in one request. */
export function useInviteAnswers(invites: readonly Share[]): InviteAnswers {
  const { t } = useTranslation("sharing");
  const acceptance = useSharingRequest();
  const refusal = useSharingRequest();
  const shareIds = invites.map(({ id }) => id);

  const acceptInvites = (): void =>
    acceptance.sendRequest(async ({ callFunction }) => {
      await callFunction(acceptInvitesContract, { shareIds });
      return t("invites.accepted");
    });
  const declineInvites = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("invites.declineTitle"),
      message: t("invites.declineMessage", { person: invites[0]!.ownerName }),
      confirmLabel: t("invites.decline"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    refusal.sendRequest(async ({ callFunction }) => {
      await callFunction(declineInvitesContract, { shareIds });
      return t("invites.declined");
    });
  };
  return {
    acceptInvites,
    declineInvites,
    isAccepting: acceptance.isPending,
    isDeclining: refusal.isPending,
  };
}
