import type { ReactElement } from "react";

import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Column } from "@/components/ui/stack";
import type { PurchaseFlow, PurchaseNotice } from "@/features/premium/hooks/use-purchase";
import { useServices } from "@/services/services-context";
import type { Tone } from "@/styles/themes";

const NOTICE_TONES: Record<PurchaseNotice, Tone> = {
  subscribed: "success",
  cancelled: "accent",
  not_subscribed: "accent",
  unverified: "warning",
  failed: "danger",
  restore_failed: "danger",
  invalid_receipt: "danger",
  receipt_claimed: "danger",
};

/** The offer's price and renewal terms, beside the buttons as the stores require. */
export function PurchasePanel({ flow }: { flow: PurchaseFlow }): ReactElement {
  const { t } = useTranslation(["premium", "common"]);
  const { billing } = useServices();
  const offerQuery = useQuery({ queryKey: ["premiumOffer"], queryFn: () => billing.getOffer() });
  const { notice, runningOperation, startOperation } = flow;
  const offer = offerQuery.data;

  if (offerQuery.isPending) return <Spinner />;
  if (offer === null)
    return <Banner title={t("unavailable.title")} message={t("unavailable.message")} />;
  if (!offer) {
    const retry = { label: t("common:actions.retry"), onPress: offerQuery.refetch };
    return <Banner tone="warning" message={t("offerFailed")} actions={[retry]} />;
  }
  const isDisabled = runningOperation !== undefined || notice === "unverified";
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="figure" align="center">
          {t(`price.${offer.period}`, { price: offer.formattedPrice })}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {t(`renewal.${offer.period}`)} {t("cancellation")}
        </AppText>
      </Column>
      {notice && <Banner tone={NOTICE_TONES[notice]} message={t(`outcomes.${notice}`)} />}
      <Column gap="none">
        <Button
          label={t("subscribe")}
          isBusy={runningOperation === "subscribe"}
          disabled={isDisabled}
          onPress={() => startOperation("subscribe")}
        />
        <Button
          variant="link"
          label={t("restore")}
          isBusy={runningOperation === "restore"}
          disabled={isDisabled}
          onPress={() => startOperation("restore")}
        />
      </Column>
    </Column>
  );
}
