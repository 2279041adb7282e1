import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { showSheet, showToast } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Column, Row } from "@/components/ui/stack";
import type { ReferralProgram } from "@/domain/earnings/callables";
import { formatAmount } from "@/domain/money";
import { logError } from "@/lib/log-error";
import { useServices } from "@/services/services-context";

import { ReferralQrCode } from "./referral-qr-code";

export function ReferralCodeCard({ program }: { program: ReferralProgram }): ReactElement {
  const { t } = useTranslation("earn");
  const { copyText, shareText, createReferralLink } = useServices();
  const code = program.referralCode;
  const link = createReferralLink(code);

  const reportFailure = (error: unknown): void => {
    logError("Sharing the referral code", error);
    showToast(t("code.shareFailed"), { isError: true });
  };
  const copyCode = (): Promise<void> =>
    copyText(code).then(() => showToast(t("code.copied")), reportFailure);
  const shareCode = (): Promise<unknown> =>
    shareText(t("code.shareText", { code, link })).catch(reportFailure);
  const showQrCode = (): void =>
    showSheet({ title: t("code.qrTitle"), content: <ReferralQrCode code={code} link={link} /> });

  return (
    <Card>
      <Row justify="space-between" gap="none" isWrapping>
        <Column gap="none">
          <AppText variant="label" color="muted">
            {t("code.label")}
          </AppText>
          <AppText
            variant="figure"
            color="accent"
            selectable
            style={styles.code}
            testID="referral-code"
          >
            {code}
          </AppText>
        </Column>
        <Row gap="none">
          <IconButton icon="copy-outline" label={t("code.copy")} onPress={copyCode} />
          <IconButton icon="qr-code-outline" label={t("code.showQr")} onPress={showQrCode} />
        </Row>
      </Row>
      <AppText variant="footnote" color="muted">
        {t("code.pitch", { amount: formatAmount(program.commissionAmount) })}
      </AppText>
      <Button icon="share-outline" label={t("code.share")} onPress={shareCode} />
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
