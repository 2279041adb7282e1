import { type ReactElement, useMemo } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";

import { AmountFigure } from "@/components/ui/amount-figure";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Column } from "@/components/ui/stack";
import { useAccount, useAccountState } from "@/data/hooks/use-account";
import { computeTotals } from "@/domain/totals";
import { usePendingInvites } from "@/features/sharing/hooks/use-pending-invites";

/** The total of what others share with the user, and the link to the invites. */
export function SharedTabHeader(): ReactElement {
  const { t } = useTranslation("sharing");
  const { userId } = useAccount();
  const items = useAccountState((state) => state.items);
  const inviteCount = usePendingInvites().length;
  const sharedItems = useMemo(
    () => items.filter(({ obligation }) => obligation.ownerId !== userId),
    [items, userId],
  );
  return (
    <Column gap="xs">
      {sharedItems.length > 0 && (
        <Card>
          <Column gap="none">
            <AppText variant="label" color="muted">
              {t("tab.total")}
            </AppText>
            <AmountFigure
              variant="figure"
              amount={computeTotals(sharedItems, userId).sharedOwedAmount}
              testID="shared-total"
            />
            <AppText variant="caption" color="muted">
              {t("tab.totalHint")}
            </AppText>
          </Column>
        </Card>
      )}
      <ListRow
        testID="invites-link"
        icon={inviteCount > 0 ? "mail-unread-outline" : "mail-outline"}
        tone={inviteCount > 0 ? "warning" : "accent"}
        title={t("invites.title")}
        value={inviteCount > 0 ? t("tab.pending", { inviteCount }) : undefined}
        valueColor="warning"
        hasChevron
        onPress={() => router.navigate("/invites")}
      />
    </Column>
  );
}
