import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { getObligationIcon } from "@/components/obligations/obligation-appearance";
import { ListRow } from "@/components/ui/list-row";
import type { ImportRow } from "@/domain/csv/parse-sheet";
import { formatAmount, formatCount } from "@/domain/money";
import { GroupHeading } from "@/features/analytics/components/group-heading";
import {
  describeIssueCause,
  describeIssueLocation,
} from "@/features/import-export/lib/describe-issue";
import type { PreviewEntry } from "@/features/import-export/lib/preview-entries";
import { formatDate } from "@/lib/format-date";
import { i18n } from "@/lib/i18n";

function describeType({ type, frequency, interestRatePct }: ImportRow["fields"]): string {
  if (type === "recurring") return i18n.t(`descriptions.bill.${frequency ?? "monthly"}`);
  if (interestRatePct) return i18n.t("descriptions.interestRate", { rate: interestRatePct });
  return i18n.t(`obligationForm:types.${type}`);
}

export const PreviewEntryRow = memo(function PreviewEntryRow({
  entry,
}: {
  entry: PreviewEntry;
}): ReactElement {
  const { t } = useTranslation(["importExport", "common"]);
  if (entry.kind === "heading")
    return (
      <GroupHeading title={t(`preview.${entry.group}`)} detail={formatCount(entry.rowCount)} />
    );
  if (entry.kind === "error")
    return (
      <ListRow
        testID="import-error"
        icon="alert-circle-outline"
        tone="warning"
        title={describeIssueLocation(entry.issue)}
        subtitle={describeIssueCause(entry.issue)}
      />
    );

  const { fields, remainingAmount, nextDue } = entry.row;
  const direction = fields.balanceType === "receivable" && t("common:descriptions.receivable");
  const status = fields.archived && t("common:statuses.archived");
  const payee = fields.payee !== fields.name && fields.payee;
  const nextPayment =
    nextDue &&
    nextDue.amount !== remainingAmount &&
    t("preview.nextPayment", { amount: formatAmount(nextDue.amount) });
  return (
    <ListRow
      testID={entry.isDuplicate ? "import-duplicate" : "import-addition"}
      icon={entry.isDuplicate ? "checkmark" : getObligationIcon(fields)}
      tone={entry.isDuplicate ? "success" : "accent"}
      title={fields.name}
      subtitle={[status, direction, describeType(fields), nextPayment, payee]
        .filter(Boolean)
        .join(" · ")}
      value={formatAmount(remainingAmount)}
      detail={
        nextDue
          ? formatDate(nextDue.date)
          : t(remainingAmount > 0 ? "common:dates.noDueDate" : "common:statuses.paid")
      }
    />
  );
});
