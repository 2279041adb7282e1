import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Spinner } from "@/components/ui/spinner";
import type { Obligation } from "@/domain/schemas/obligation";
import type { Share } from "@/domain/schemas/share";
import { useShareMenu } from "@/features/sharing/hooks/use-share-menu";

/** A member or an invite, as the owner sees it. It opens the owner's actions. */
export function ShareRow({
  share,
  obligation,
}: {
  share: Share;
  obligation: Obligation;
}): ReactElement {
  const { t } = useTranslation("sharing");
  const { status, role, memberId, memberEmail } = share;
  const person = (status === "accepted" && obligation.memberNames?.[memberId!]) || memberEmail;
  const { openMenu, isPending } = useShareMenu(share, person);
  return (
    <ListRow
      testID="share-row"
      icon={status === "accepted" ? "person-outline" : "mail-outline"}
      tone={status === "pending" ? "warning" : "accent"}
      title={person}
      subtitle={t(`abilities.${role}`)}
      detail={t(`statuses.${status}`)}
      detailColor={status === "pending" ? "warning" : undefined}
      accessory={isPending && <Spinner />}
      hasChevron={!isPending}
      onPress={openMenu}
    />
  );
}
