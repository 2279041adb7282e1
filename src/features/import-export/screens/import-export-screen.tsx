import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LoadingState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { useIsAccountComplete, useIsDownloading } from "@/data/hooks/use-account";
import { ExportSection } from "@/features/import-export/components/export-section";
import { ImportSection } from "@/features/import-export/components/import-section";

export function ImportExportScreen(): ReactElement {
  const { t } = useTranslation(["importExport", "common"]);
  const isDownloading = useIsDownloading();
  // On part of an account, an export would omit records and an import would miss duplicates.
  const isAccountComplete = useIsAccountComplete();
  return (
    <Screen title={t("title")}>
      {isAccountComplete ? (
        <>
          <ImportSection />
          <ExportSection />
        </>
      ) : isDownloading ? (
        <LoadingState />
      ) : (
        <Banner icon="cloud-offline-outline" message={t("common:errors.notDownloaded")} />
      )}
    </Screen>
  );
}
