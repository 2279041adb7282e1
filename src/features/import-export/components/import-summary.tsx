import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { hasRequiredColumns } from "@/domain/csv/columns";
import { formatAmount, formatCount } from "@/domain/money";
import type { ImportPreview } from "@/features/import-export/hooks/use-import-preview";

const BALANCE_TYPES = ["payable", "receivable"] as const;

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

function getPreviewStatus(
  preview: ImportPreview,
): "needsAnswer" | "overLimit" | "ready" | "nothingNew" {
  const { additions, ambiguousDate, dateOrder, mapping, limitError } = preview;
  if (!hasRequiredColumns(mapping) || (ambiguousDate && !dateOrder)) return "needsAnswer";
  if (limitError) return "overLimit";
  return additions.length > 0 ? "ready" : "nothingNew";
}

export function ImportSummary({ fileName, preview }: ImportSummaryProps): ReactElement {
  const { t } = useTranslation("importExport");
  const { additions } = preview;
  const status = getPreviewStatus(preview);
  const rowCount = formatCount(additions.length);
  const details = BALANCE_TYPES.flatMap((balanceType): string[] => {
    const amount = additions.reduce(
      (sum, { row: { fields, remainingAmount } }) =>
        fields.balanceType === balanceType && !fields.archived ? sum + remainingAmount : sum,
      0,
    );
    return amount > 0 ? [t(`preview.${balanceType}`, { amount: formatAmount(amount) })] : [];
  });

  return (
    <Card variant="hero" testID="import-summary">
      <Column gap="xs">
        <AppText variant="footnote" color="onHeroMuted">
          {fileName}
        </AppText>
        <AppText variant="figure" color="onHero">
          {t(`preview.${status}`, { rowCount })}
        </AppText>
        {status === "ready" &&
          details.map((detail) => (
            <AppText key={detail} color="onHero">
              {detail}
            </AppText>
          ))}
        {status === "ready" && additions.some(({ row }) => row.nextDue) && (
          <AppText variant="footnote" color="onHeroMuted">
            {t("preview.reminders")}
          </AppText>
        )}
      </Column>
      {status === "ready" && (
        <Button
          variant="mango"
          label={t("preview.confirm", { rowCount })}
          isBusy={preview.isImporting}
          onPress={preview.confirmImport}
        />
      )}
    </Card>
  );
}
