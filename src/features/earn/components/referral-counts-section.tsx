import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Section } from "@/components/ui/section";
import { Column, Row } from "@/components/ui/stack";
import { formatCount } from "@/domain/money";
import type { ReferralCounts } from "@/services/earnings/earnings-gateway";

const COUNT_NAMES = ["signedUp", "converted", "pending"] as const;

export function ReferralCountsSection({ counts }: { counts: ReferralCounts }): ReactElement {
  const { t } = useTranslation("earn");
  return (
    <Section title={t("counts.title")} gap="xs">
      <Row align="flex-start" isWrapping>
        {COUNT_NAMES.map((name) => (
          <Column key={name} gap="none" accessible style={styles.count}>
            <AppText variant="figure" testID={`referrals-${name}`}>
              {formatCount(counts[`${name}Count`])}
            </AppText>
            <AppText variant="footnote">{t(`counts.${name}`)}</AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="caption" color="muted">
        {t(counts.signedUpCount === 0 ? "counts.empty" : "counts.legend")}
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create((_theme, runtime) => ({
  count: { flexGrow: 1, flexBasis: 84 * runtime.fontScale },
}));
