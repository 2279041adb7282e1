import type { ReactElement } from "react";

import { ScrollView } from "react-native";

import { useTranslation } from "react-i18next";

import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { Banner } from "@/components/ui/banner";
import { useAccountState, useSyncStatus } from "@/data/hooks/use-account";
import type { Receipt } from "@/domain/schemas/receipt";
import { useReceiptUri } from "@/features/receipts/hooks/use-receipt-uri";

import { ZoomablePicture } from "./zoomable-picture";

export function ReceiptViewer({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation(["receipts", "common"]);
  const { data: uri, isFetched, refetch } = useReceiptUri(receipt);
  const isUnsent = useAccountState((state) =>
    state.receiptUploads.some(({ id }) => id === receipt.id),
  );
  const isOffline = useSyncStatus() === "offline";
  if (uri)
    return (
      <>
        {isUnsent && isOffline && <Banner icon="cloud-offline-outline" message={t("unsent")} />}
        <ZoomablePicture uri={uri} />
      </>
    );

  const reason = uri === null ? "notUploaded" : "notDownloaded";
  return (
    <ScrollView>
      {isFetched ? (
        <EmptyState
          title={t(`${reason}.title`)}
          message={t(`${reason}.message`)}
          action={{ label: t("common:actions.retry"), onPress: () => refetch() }}
        />
      ) : (
        <LoadingState />
      )}
    </ScrollView>
  );
}
