import { type ReactElement, useState } from "react";

import { ScrollView, useWindowDimensions } from "react-native";

import { Redirect } from "expo-router";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import { ContentColumn } from "@/components/layout/content-column";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { ValueLine } from "@/components/ui/value-line";
import { useAccount } from "@/data/hooks/use-account";
import { formatAmount } from "@/domain/money";
import { countDebts, isOwnDebt } from "@/domain/payments/milestones";
import { MissingRecordScreen } from "@/features/missing-record/screens/missing-record-screen";
import { Confetti } from "@/features/payments/components/confetti";
import { undoWithFeedback } from "@/features/payments/lib/celebrate-payment";
import { getBalanceType } from "@/features/payments/lib/describe-balance";
import { closeScreen } from "@/lib/navigation";

const MAXIMUM_BIRD_SIZE = 212;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

export type CelebrationParams = Partial<Record<"obligationId" | "paymentId", string>>;

/** Celebrates a balance that reached zero through payment `paymentId`. */
export function CelebrationScreen({
  obligationId = "",
  paymentId,
}: CelebrationParams): ReactElement {
  const { t } = useTranslation(["payments", "common"]);
  const { store, userId } = useAccount();
  const birdSize = Math.min(MAXIMUM_BIRD_SIZE, useWindowDimensions().height / 4);
  // A snapshot, so that the screen does not change while it closes after Undo.
  const [{ items, itemsById }] = useState(() => store.getState());
  const item = itemsById.get(obligationId);
  if (!item) return <MissingRecordScreen />;
  if (item.summary.status !== "paid") return <Redirect href={`/debt/${obligationId}`} />;

  const { obligation, summary } = item;
  const debtCounts = isOwnDebt(item, userId) ? countDebts(items, userId) : undefined;
  const isDebtFree = debtCounts && debtCounts.clearedCount === debtCounts.totalCount;
  const undoPayoff = (id: string): void => {
    closeScreen();
    void undoWithFeedback(store, { id, obligationId });
  };
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={SCROLL_CONTENT_STYLE}
      testID="celebration"
    >
      <ContentColumn style={styles.content}>
        <Confetti />
        <Column gap="gutter" style={styles.summary}>
          <Column align="center">
            <Bird pose="payoff" size={birdSize} />
          </Column>
          <Column gap="xs">
            <AppText variant="display" align="center" role="heading">
              {t("celebration.title")}
            </AppText>
            <AppText color="muted" align="center">
              {t("celebration.paid", { name: obligation.name })}
            </AppText>
            <AppText color="muted" align="center">
              {t(`${getBalanceType(obligation)}.celebration`, {
                amount: formatAmount(summary.totalPaidAmount),
              })}
            </AppText>
          </Column>
          {debtCounts && (
            <Card>
              <ValueLine
                label={t("celebration.cleared")}
                value={t("celebration.clearedCount", debtCounts)}
              />
              {isDebtFree && (
                <AppText variant="bodyStrong" color="success">
                  {t("celebration.debtFree")}
                </AppText>
              )}
            </Card>
          )}
        </Column>
        <Column gap="xs">
          <Button variant="mango" label={t("common:actions.done")} onPress={closeScreen} />
          {!!paymentId && (
            <Button variant="link" label={t("undo.payoff")} onPress={() => undoPayoff(paymentId)} />
          )}
        </Column>
      </ContentColumn>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: {
    flexGrow: 1,
    gap: theme.spacing.lg,
    paddingTop: runtime.insets.top + theme.spacing.lg,
    paddingBottom: runtime.insets.bottom + theme.spacing.sm,
  },
  summary: { flexGrow: 1 },
}));
