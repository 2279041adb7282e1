import type { ReactElement } from "react";

import { ScrollView } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { showSaveError, showToast } from "@/components/feedback/overlays";
import { Field } from "@/components/form/field";
import { ContentColumn } from "@/components/layout/content-column";
import { ScreenFrame } from "@/components/layout/screen-frame";
import { EmptyState, LoadingState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { attachReceipt } from "@/data/commands/attach-receipt";
import { useAccount, useObligationItem, useToday } from "@/data/hooks/use-account";
import { useHistory } from "@/data/hooks/use-history";
import { formatAmount } from "@/domain/money";
import { canAttachReceipt } from "@/domain/payments/permissions";
import { createReceiptLookup } from "@/domain/payments/receipt-lookup";
import { findLatestCorrection } from "@/domain/payments/row-ids";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { ReceiptSourceButtons } from "@/features/receipts/components/receipt-source-buttons";
import { ReceiptViewer } from "@/features/receipts/components/receipt-viewer";
import { useReceiptPicker } from "@/features/receipts/hooks/use-receipt-picker";
import { type ReceiptTarget, getReceiptHref } from "@/features/receipts/lib/receipt-navigation";
import { shareReceipt } from "@/features/receipts/lib/share-receipt";
import { formatDate } from "@/lib/format-date";

/** The caption shares a fixed height with the photo. */
const MAXIMUM_CAPTION_SCALE = 1.2;

/** Shows a payment's receipt, and attaches or replaces it. */
export function ReceiptScreen(target: ReceiptTarget): ReactElement {
  const { t } = useTranslation("receipts");
  const account = useAccount();
  const today = useToday();
  const obligation = useObligationItem(target.obligationId)?.obligation;
  const { value: history, error } = useHistory(target.obligationId);
  const picker = useReceiptPicker(getReceiptHref(target), (image) =>
    attachReceipt(account, target, image).then(() => showToast(t("attached")), showSaveError),
  );

  if (!obligation) return <MissingRecordScreen />;
  if (!history)
    return (
      <ScreenFrame title={t("title")}>
        <LoadingState error={error} />
      </ScreenFrame>
    );
  const payment = findLatestCorrection(history.payments, target.paymentId);
  if (!payment) return <MissingRecordScreen />;

  const receipt = createReceiptLookup(history.receipts)(payment.id);
  const shareButton = receipt && (
    <IconButton
      icon="share-outline"
      label={t("share")}
      onPress={() => shareReceipt(account, receipt, payment.paidOn)}
    />
  );
  return (
    <ScreenFrame title={t("title")} headerActions={shareButton}>
      <ContentColumn style={styles.content}>
        <AppText
          variant="footnote"
          color="muted"
          align="center"
          maxFontSizeMultiplier={MAXIMUM_CAPTION_SCALE}
        >
          {[formatAmount(payment.amount), formatDate(payment.paidOn, today), obligation.name].join(
            " · ",
          )}
        </AppText>
        {receipt ? (
          <ReceiptViewer key={receipt.id} receipt={receipt} />
        ) : (
          <ScrollView tabIndex={0}>
            <EmptyState title={t("empty.title")} message={t("empty.message")} />
          </ScrollView>
        )}
        {canAttachReceipt({ obligation, userId: account.userId, today }, payment) && (
          <Field label={t(receipt ? "replace" : "attach")}>
            <ReceiptSourceButtons picker={picker} />
          </Field>
        )}
      </ContentColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  content: {
    flex: 1,
    gap: theme.spacing.md,
    paddingBottom: runtime.insets.bottom + theme.spacing.lg,
  },
}));
