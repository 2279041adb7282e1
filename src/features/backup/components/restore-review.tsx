import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { closeSheet, showSheet, useOverlayStore } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card, Divider } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/stack";
import { ValueLine } from "@/components/ui/value-line";
import { useAccountState, useSyncStatus } from "@/data/hooks/use-account";
import type { Backup } from "@/domain/backup/backup-format";
import { listRestoreRemovals } from "@/domain/backup/plan-restore";
import { formatCount } from "@/domain/money";
import { formatBackupTime } from "@/features/backup/lib/describe-backup";
import { i18n } from "@/lib/i18n";

const COUNTED_LISTS = [
  "obligations",
  "payments",
  "receipts",
  "reminders",
  "budgetEntries",
] as const;
const MAXIMUM_NAME_COUNT = 5;

interface RestoreReviewProps {
  backup: Backup;
  mode: "restore" | "undo";
  onConfirm: () => void;
}

function RemovalWarnings({ records }: Pick<Backup, "records">): ReactElement {
  const { t } = useTranslation("backup");
  const { obligations, shares } = listRestoreRemovals(
    records,
    useAccountState((state) => state),
  );
  const names = obligations.slice(0, MAXIMUM_NAME_COUNT).map(({ name }) => name);
  return (
    <>
      {obligations.length > 0 && (
        <Banner
          tone="warning"
          title={t("review.removed", { count: obligations.length })}
          message={names.concat(obligations.length > names.length ? "…" : []).join(", ")}
        />
      )}
      {shares.length > 0 && (
        <Banner
          tone="warning"
          icon="people-outline"
          title={t("review.sharesEnd")}
          message={shares
            .map(({ obligationName, memberEmail }): string =>
              t("review.share", { name: obligationName, email: memberEmail }),
            )
            .concat(t("review.inviteAgain"))
            .join("\n")}
        />
      )}
    </>
  );
}

function RestoreReview({ backup, mode, onConfirm }: RestoreReviewProps): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const isSynced = useSyncStatus() === "synced";
  return (
    <Column gap="md" style={styles.content}>
      <Card>
        <ValueLine label={t("review.savedOn")} value={formatBackupTime(backup.manifest)} />
        <Divider />
        {COUNTED_LISTS.map((list) => (
          <ValueLine
            key={list}
            label={t(`review.counts.${list}`)}
            value={formatCount(backup.records[list].length)}
            testID={`backup-count-${list}`}
          />
        ))}
      </Card>
      <RemovalWarnings records={backup.records} />
      {!isSynced && <Banner icon="cloud-offline-outline" message={t("review.unsynced")} />}
      <AppText variant="footnote" color="muted">
        {t(`review.${mode}.message`)}
      </AppText>
      <Row isWrapping align="stretch">
        <Button
          isFlexible
          variant="secondary"
          label={t("common:actions.cancel")}
          onPress={closeSheet}
        />
        <Button isFlexible label={t(`review.${mode}.confirm`)} onPress={onConfirm} />
      </Row>
    </Column>
  );
}

/** Shows what `backup` holds and what restoring it removes. Resolves to whether the user agrees. */
export function requestRestoreReview(backup: Backup, isUndo: boolean): Promise<boolean> {
  const mode = isUndo ? "undo" : "restore";
  return new Promise((resolve) => {
    const confirmRestore = (): void => {
      resolve(true);
      closeSheet();
    };
    showSheet({
      title: i18n.t(`backup:review.${mode}.title`),
      content: <RestoreReview backup={backup} mode={mode} onConfirm={confirmRestore} />,
    });
    const unsubscribe = useOverlayStore.subscribe((state, previousState) => {
      if (state.sheet === previousState.sheet) return;
      unsubscribe();
      resolve(false);
    });
  });
}

const styles = StyleSheet.create((theme) => ({ content: { paddingTop: theme.spacing.md } }));
