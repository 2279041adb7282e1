import { type ReactElement, useMemo } from "react";

import { Redirect } from "expo-router";

import { useTranslation } from "react-i18next";

import { ListScreen } from "@/components/layout/list-screen";
import { Banner } from "@/components/ui/banner";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { hasRequiredColumns } from "@/domain/csv/columns";
import { ColumnEditor } from "@/features/import-export/components/column-editor";
import { DateOrderQuestion } from "@/features/import-export/components/date-order-question";
import { ImportSummary } from "@/features/import-export/components/import-summary";
import { PreviewEntryRow } from "@/features/import-export/components/preview-entry-row";
import { YearRuleQuestion } from "@/features/import-export/components/year-rule-question";
import { useImportPreview } from "@/features/import-export/hooks/use-import-preview";
import { type PickedSheet, getPickedSheet } from "@/features/import-export/lib/pick-sheet";
import { listPreviewEntries } from "@/features/import-export/lib/preview-entries";
import { describeStorageError } from "@/lib/describe-storage-error";

function SheetPreview({ fileName, sheet }: PickedSheet): ReactElement {
  const { t } = useTranslation("importExport");
  const preview = useImportPreview(sheet);
  const { errors, additions, duplicates, mapping, ambiguousDate, limitError } = preview;
  const entries = useMemo(
    () => listPreviewEntries(errors, { additions, duplicates }),
    [errors, additions, duplicates],
  );
  return (
    <ListScreen
      kind="modal"
      title={t("preview.title")}
      items={entries}
      getKey={(entry) => entry.key}
      getItemType={(entry) => entry.kind}
      renderRow={(entry) => <PreviewEntryRow entry={entry} />}
      header={
        <Column gap="md">
          <ImportSummary fileName={fileName} preview={preview} />
          {limitError && <Banner tone="danger" message={describeStorageError(limitError)} />}
          {!hasRequiredColumns(mapping) && (
            <Banner tone="warning" message={t("causes.missing_columns")} />
          )}
          {!!ambiguousDate && (
            <DateOrderQuestion
              ambiguousDate={ambiguousDate}
              yearRule={preview.yearRule}
              value={preview.dateOrder}
              onChange={preview.setDateOrder}
            />
          )}
          {!!preview.yearlessDate && (
            <YearRuleQuestion
              yearlessDate={preview.yearlessDate}
              value={preview.yearRule}
              onChange={preview.setYearRule}
            />
          )}
          <ColumnEditor sheet={sheet} mapping={mapping} onChange={preview.setMapping} />
        </Column>
      }
    />
  );
}

export function ImportPreviewScreen(): ReactElement {
  const pickedSheet = getPickedSheet(useAccount());
  return pickedSheet ? <SheetPreview {...pickedSheet} /> : <Redirect href="/import-export" />;
}
