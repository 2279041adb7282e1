import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Field } from "@/components/form/field";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import { useHistory } from "@/data/hooks/use-history";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import { ReceiptSourceButtons } from "@/features/receipts/components/receipt-source-buttons";
import { ReceiptThumbnail, ReceiptTile } from "@/features/receipts/components/receipt-thumbnail";
import type { ReceiptPickerState } from "@/features/receipts/hooks/use-receipt-picker";
import type { ReceiptTarget } from "@/features/receipts/lib/receipt-navigation";
import type { ReceiptImage } from "@/services/receipts/receipt-picker";

interface ReceiptFieldProps extends ReceiptTarget {
  picker: ReceiptPickerState;
  image: ReceiptImage | undefined;
  onRemove: () => void;
}

/** The photo that was just picked or else the picker, below the receipt that a correction keeps. */
export function ReceiptField({
  obligationId,
  paymentId,
  picker,
  image,
  onRemove,
}: ReceiptFieldProps): ReactElement {
  const { t } = useTranslation("receipts");
  const storedReceipt = createReceiptLookup(useHistory(obligationId).value?.receipts ?? [])(
    paymentId,
  );
  if (image)
    return (
      <Field label={t("field")}>
        <Row gap="md">
          <ReceiptTile uri={image.previewUri} />
          <Column isFlexible>
            <AppText variant="bodyStrong">{t("attached")}</AppText>
          </Column>
          <IconButton icon="trash-outline" label={t("remove")} onPress={onRemove} />
        </Row>
      </Field>
    );
  return (
    <Field label={t("field")}>
      {storedReceipt && (
        <Row gap="md">
          <ReceiptThumbnail receipt={storedReceipt} />
          <AppText variant="footnote" color="muted">
            {t("retained")}
          </AppText>
        </Row>
      )}
      <ReceiptSourceButtons picker={picker} />
    </Field>
  );
}
