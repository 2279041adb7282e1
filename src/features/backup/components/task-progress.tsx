import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Spinner } from "@/components/ui/spinner";
import { Row } from "@/components/ui/stack";
import { useBackupTask } from "@/features/backup/lib/backup-task";

export function TaskProgress(): ReactNode {
  const { t } = useTranslation("backup");
  const { step, fraction } = useBackupTask();
  if (!step) return null;
  const label = t(`steps.${step}`);
  return (
    <>
      <Row gap="md">
        <Spinner isDecorative />
        <AppText variant="bodyStrong" aria-live="polite">
          {label}
        </AppText>
      </Row>
      {fraction !== undefined && <ProgressBar progress={fraction} label={label} />}
    </>
  );
}
