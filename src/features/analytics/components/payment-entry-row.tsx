import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { ListRow } from "@/components/ui/list-row";
import { useAccount } from "@/data/hooks/use-account";
import type { PaymentEntry } from "@/domain/analytics/payment-history";
import { formatAmount } from "@/domain/money";
import { ReceiptThumbnail } from "@/features/receipts/components/receipt-thumbnail";
import { describeMethod } from "@/lib/describe-obligation";
import { formatDate } from "@/lib/format-date";
import { openObligation } from "@/lib/navigation";

export const PaymentEntryRow = memo(function PaymentEntryRow({
  entry: { payment, obligation, receipt },
}: {
  entry: PaymentEntry;
}): ReactElement {
  const { t } = useTranslation(["analytics", "common"]);
  const { userId } = useAccount();
  const isReceived = obligation.balanceType === "receivable" && obligation.ownerId === userId;
  const name = obligation.memberNames?.[payment.recordedBy];
  const subtitleParts = [
    isReceived && t("history.received"),
    payment.recordedBy !== userId &&
      (name ? t("history.recordedBy", { name }) : t("history.recordedByOther")),
    payment.method && describeMethod(payment.method),
    obligation.archived && t("common:statuses.archived"),
  ];
  return (
    <ListRow
      testID="payment-entry"
      icon={getObligationIcon(obligation)}
      tone={isReceived ? "success" : "accent"}
      title={obligation.name}
      subtitle={
        subtitleParts.filter(Boolean).join(" · ") || t(`common:categories.${obligation.category}`)
      }
      value={`${isReceived ? "+" : ""}${formatAmount(payment.amount)}`}
      valueColor={isReceived ? "success" : undefined}
      // The month's heading has the year.
      detail={formatDate(payment.paidOn, payment.paidOn)}
      note={payment.note}
      accessory={receipt && <ReceiptThumbnail key={receipt.id} receipt={receipt} />}
      onPress={() => openObligation(obligation.id)}
    />
  );
});
