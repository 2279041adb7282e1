import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/stack";
import type { ReceiptPickerState } from "@/features/receipts/hooks/use-receipt-picker";
import { CameraPermissionError } from "@/services/receipts/receipt-picker";
import { useServices } from "@/services/services-context";

/** The camera and gallery buttons, with the explanation of a failed pick. */
export function ReceiptSourceButtons({ picker }: { picker: ReceiptPickerState }): ReactElement {
  const { t } = useTranslation("receipts");
  const { openSystemSettings } = useServices();
  const { pickImage, isBusy, error } = picker;
  const buttonProps = { variant: "secondary", isFlexible: true, isBusy } as const;
  return (
    <Column>
      <Row isWrapping align="stretch">
        <Button
          {...buttonProps}
          icon="camera-outline"
          label={t("camera")}
          onPress={() => pickImage("camera")}
        />
        <Button
          {...buttonProps}
          icon="image-outline"
          label={t("gallery")}
          onPress={() => pickImage("gallery")}
        />
      </Row>
      {error instanceof CameraPermissionError ? (
        <Banner
          tone="warning"
          message={t("errors.cameraDenied")}
          actions={[{ label: t("openSettings"), onPress: openSystemSettings }]}
        />
      ) : (
        error && <Banner tone="danger" message={t("errors.unreadable")} />
      )}
    </Column>
  );
}
