import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { ChoiceField } from "@/components/form/choice-fields";
import { Banner } from "@/components/ui/banner";
import { useToday } from "@/data/hooks/use-account";
import { formatAmount } from "@/domain/money";
import type { ObligationFormModel } from "@/features/obligation-form/hooks/use-obligation-form";
import { formatDate } from "@/lib/format-date";

const CHANGE_SCOPES = ["upcoming", "all"] as const;

/** Asks from which due a new amount or rate applies. Renders nothing when the answer has no effect. */
export function ChangeScopeField({ form, values, preview }: ObligationFormModel): ReactNode {
  const { t } = useTranslation("obligationForm");
  const today = useToday();
  if (preview?.plan?.kind !== "update" || !preview.plan.upcomingDueDate) return null;
  const date = formatDate(preview.plan.upcomingDueDate, today);
  return (
    <ChoiceField
      control={form.control}
      name="scope"
      label={t("labels.scope")}
      hint={t(`scopeHints.${values.scope}`)}
      options={CHANGE_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`, { date }) }))}
    />
  );
}

/** Explains that saving ends the bill and starts another. Renders nothing when it does not. */
export function BillSplitNotice({ preview }: ObligationFormModel): ReactNode {
  const { t } = useTranslation("obligationForm");
  const today = useToday();
  if (preview?.plan?.kind !== "split") return null;
  const { endedBill, successor, transfer } = preview.plan;
  const sentences = [
    t("edit.split", {
      endDate: formatDate(endedBill.endDate, today),
      startDate: formatDate(successor.dueDate, today),
    }),
    transfer &&
      t(transfer.successorRow.kind === "charge" ? "edit.chargeTransfer" : "edit.creditTransfer", {
        amount: formatAmount(transfer.successorRow.amount),
      }),
    endedBill.memberIds?.length && t("edit.staysShared"),
  ];
  return <Banner message={sentences.filter(Boolean).join(" ")} testID="bill-split-notice" />;
}
