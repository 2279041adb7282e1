import type { ReactElement, ReactNode } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { showToast } from "@/components/feedback/overlays";
import { Screen } from "@/components/layout/screen";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { groupBy } from "@/domain/group-by";
import { InviteCard } from "@/features/sharing/components/invite-card";
import { VerificationPrompt } from "@/features/sharing/components/verification-prompt";
import { useInviteClaim } from "@/features/sharing/hooks/use-invite-claim";
import { usePendingInvites } from "@/features/sharing/hooks/use-pending-invites";
import { describeSharingError } from "@/features/sharing/lib/describe-sharing-error";

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation("sharing");
  const { userId, email, sync } = useAccount();
  const { data: claim, error, isPending, isFetching, refetch } = useInviteClaim();
  const hasSharedItems = useAccountState((state) =>
    state.items.some(({ obligation }) => obligation.ownerId !== userId),
  );
  const isAwaitingPull = useAccountState(({ shares }) =>
    claim?.pendingShareIds.some((shareId) => !shares.some(({ id }) => id === shareId)),
  );
  // The shares of one invite have the same `createdAt`.
  const invites = groupBy(
    usePendingInvites(),
    (share) => `${share.ownerId}/${share.createdAt}/${share.role}`,
  );

  const checkVerification = async (): Promise<void> => {
    const result = await refetch();
    if (result.isSuccess && !result.data.isEmailVerified)
      showToast(t("verification.notYet"), { isError: true });
  };

  const renderEmptyState = (): ReactNode => {
    if (isPending || isAwaitingPull) return <LoadingState />;
    if (!claim) return null;
    if (!claim.isEmailVerified)
      return <VerificationPrompt isChecking={isFetching} onCheck={checkVerification} />;
    const action = {
      label: t("invites.openShared"),
      onPress: () => router.dismissTo("/debts?tab=shared"),
    };
    return (
      <EmptyState
        title={t("invites.emptyTitle")}
        message={t("invites.emptyMessage", { email })}
        action={hasSharedItems ? action : undefined}
      />
    );
  };

  return (
    <Screen title={t("invites.title")} onRefresh={() => refetch().then(() => sync.syncNow())}>
      {error && (
        <Banner
          tone="warning"
          message={describeSharingError(error)}
          actions={[{ label: t("invites.retry"), onPress: () => void refetch() }]}
        />
      )}
      {Array.from(invites, ([key, shares]) => (
        <InviteCard key={key} shares={shares} />
      ))}
      {invites.size === 0 && renderEmptyState()}
    </Screen>
  );
}
