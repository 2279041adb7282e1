import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import QRCode from "react-native-qrcode-svg";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Column } from "@/components/ui/stack";

export function ReferralQrCode({ code, link }: { code: string; link: string }): ReactElement {
  const { t } = useTranslation("earn");
  return (
    <Column align="center" gap="md" style={styles.content}>
      <View role="img" accessible aria-label={t("code.qrLabel", { code })} style={styles.frame}>
        {/* Black on white in both themes, since many scanners cannot read an inverted code. */}
        <QRCode value={link} size={232} quietZone={32} />
      </View>
      <AppText variant="title" style={styles.code}>
        {code}
      </AppText>
      <AppText variant="footnote" color="muted" align="center">
        {t("code.qrHint")}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { paddingTop: theme.spacing.md },
  frame: { borderRadius: theme.radius.card, overflow: "hidden" },
  code: { letterSpacing: 2 },
}));
