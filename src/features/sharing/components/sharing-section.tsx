import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { requestConfirmation } from "@/components/feedback/overlays";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { getAccessRole } from "@/domain/access";
import type { ObligationItem } from "@/domain/ledger/summary";
import type { Obligation } from "@/domain/schemas/obligation";
import { leaveShareContract } from "@/domain/sharing/contracts";
import { listObligationShares } from "@/domain/sharing/shares";
import { useSharingRequest } from "@/features/sharing/hooks/use-sharing-request";
import { describePerson } from "@/features/sharing/lib/describe-person";
import { closeScreen } from "@/lib/navigation";

import { ShareRow } from "./share-row";

function OwnerSection({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("sharing");
  const allShares = useAccountState((state) => state.shares);
  const shares = listObligationShares(allShares, obligation.id);
  const openShareScreen = (): void =>
    router.navigate({ pathname: "/share", params: { obligationId: obligation.id } });
  return (
    <Section
      testID="sharing-section"
      title={t("section.title")}
      action={{ label: t("section.invite"), onPress: openShareScreen }}
    >
      {shares.map((share) => (
        <ShareRow key={share.id} share={share} obligation={obligation} />
      ))}
      {shares.length === 0 && (
        <ListRow
          icon="person-add-outline"
          title={t("section.emptyTitle")}
          subtitle={t("section.emptyMessage")}
          onPress={openShareScreen}
        />
      )}
    </Section>
  );
}

function MemberSection({ obligation }: { obligation: Obligation }): ReactElement {
  const { t } = useTranslation("sharing");
  const { userId } = useAccount();
  const { sendRequest } = useSharingRequest();
  const { id: obligationId, name, ownerId, memberIds = [] } = obligation;

  const leaveShare = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t("leave.title", { name }),
      message: t("leave.message"),
      confirmLabel: t("leave.action"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    sendRequest(async ({ callFunction }) => {
      await callFunction(leaveShareContract, { obligationId });
      return t("leave.done", { name });
    });
    // The pull can remove the obligation before the response arrives.
    closeScreen();
  };

  return (
    <Section
      testID="sharing-section"
      title={t("section.title")}
      action={{ label: t("leave.action"), onPress: leaveShare }}
    >
      {[ownerId, ...memberIds].map((personId) => (
        <ListRow
          key={personId}
          testID="member-row"
          icon="person-outline"
          title={describePerson(obligation, personId, userId)}
          subtitle={t(`abilities.${getAccessRole(obligation, personId)!}`)}
        />
      ))}
    </Section>
  );
}

/** Who has access to the obligation. The owner invites and manages members; a member can leave. */
export function SharingSection({ item: { obligation } }: { item: ObligationItem }): ReactElement {
  const isOwner = useAccount().userId === obligation.ownerId;
  return isOwner ? (
    <OwnerSection obligation={obligation} />
  ) : (
    <MemberSection obligation={obligation} />
  );
}
