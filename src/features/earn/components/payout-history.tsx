import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useToday } from "@/data/hooks/use-account";
import { toCalendarDate } from "@/domain/calendar-date";
import { maskAccountNumber } from "@/domain/earnings/account-number";
import { sortPayouts } from "@/domain/earnings/payouts";
import type { Payout } from "@/domain/earnings/records";
import { formatAmount } from "@/domain/money";
import { formatDate } from "@/lib/format-date";
import type { Tone } from "@/styles/themes";

const STATUS_APPEARANCES: Record<Payout["status"], { icon: IconName; tone: Tone }> = {
  requested: { icon: "time-outline", tone: "accent" },
  processing: { icon: "sync-outline", tone: "warning" },
  sent: { icon: "checkmark", tone: "success" },
  rejected: { icon: "return-down-back-outline", tone: "danger" },
};

function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation("earn");
  const today = useToday();
  const { providerName, accountNumber, amount, status, reason, requestedAt } = payout;
  const { icon, tone } = STATUS_APPEARANCES[status];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={providerName}
      subtitle={`${maskAccountNumber(accountNumber)} · ${formatDate(toCalendarDate(requestedAt), today)}`}
      value={formatAmount(amount)}
      detail={t(`history.statuses.${status}`)}
      detailColor={tone}
      footer={
        !!reason && (
          <AppText variant="caption" color="muted">
            {t("history.rejection", { reason })}
          </AppText>
        )
      }
      testID="payout-row"
    />
  );
}

export function PayoutHistory({ payouts }: { payouts: readonly Payout[] }): ReactElement {
  const { t } = useTranslation("earn");
  return (
    <Section title={t("history.title")}>
      {payouts.length === 0 && <AppText color="muted">{t("history.empty")}</AppText>}
      {sortPayouts(payouts).map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
    </Section>
  );
}
