import { useTranslation } from "react-i18next";

import { type SheetAction, requestConfirmation, showSheet } from "@/components/feedback/overlays";
import { useAccount } from "@/data/hooks/use-account";
import type { Share } from "@/domain/schemas/share";
import { changeShareRoleContract, revokeShareContract } from "@/domain/sharing/contracts";
import { logError } from "@/lib/log-error";

import { useSharingRequest } from "./use-sharing-request";

/** The owner's actions on one share. `person` is the member's name or address. */
export function useShareMenu(
  share: Share,
  person: string,
): { openMenu: () => void; isPending: boolean } {
  const { t } = useTranslation("sharing");
  const { services } = useAccount();
  const { sendRequest, isPending } = useSharingRequest();
  const { id: shareId, status, obligationName: name, memberEmail: email } = share;
  const otherRole = share.role === "payer" ? "viewer" : "payer";

  const messageAction: SheetAction = {
    icon: "chatbubble-outline",
    label: t("menu.message"),
    description: t("menu.messageHint"),
    onPress: () =>
      services
        .shareText(t("menu.messageText", { name, email }))
        .catch((error) => logError("Opening the share sheet", error)),
  };
  const roleAction: SheetAction = {
    icon: otherRole === "payer" ? "cash-outline" : "eye-outline",
    label: t(`menu.changeRole.${otherRole}`),
    description: t(`abilities.${otherRole}`),
    onPress: () =>
      sendRequest(async ({ callFunction }) => {
        await callFunction(changeShareRoleContract, { shareId, role: otherRole });
        return t(`menu.roleChanged.${otherRole}`, { person });
      }),
  };
  const confirmRemoval = (): Promise<boolean> =>
    requestConfirmation({
      title: t("remove.title", { person }),
      message: t("remove.message", { name }),
      confirmLabel: t("remove.confirm"),
      isDestructive: true,
    });
  const revokeAction: SheetAction = {
    icon: "person-remove-outline",
    label: t(status === "accepted" ? "menu.removeMember" : "menu.removeInvite"),
    isDestructive: true,
    onPress: async () => {
      if (status === "accepted" && !(await confirmRemoval())) return;
      sendRequest(async ({ callFunction }) => {
        await callFunction(revokeShareContract, { shareId });
        return t("remove.done", { person });
      });
    },
  };

  const actions = [
    ...(status === "pending" ? [messageAction] : []),
    ...(status === "declined" ? [] : [roleAction]),
    revokeAction,
  ];
  return { openMenu: () => showSheet({ title: email, actions }), isPending };
}
