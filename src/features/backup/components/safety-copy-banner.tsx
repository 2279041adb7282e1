import type { ReactNode } from "react";

import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { SAFETY_COPY } from "@/data/backup/safety-copy";
import { useAccount, useToday } from "@/data/hooks/use-account";
import { useLocalValue } from "@/data/hooks/use-local-value";
import { formatBackupTime } from "@/features/backup/lib/describe-backup";
import { restoreSafetyCopy } from "@/features/backup/lib/restore-actions";

export function SafetyCopyBanner(): ReactNode {
  const { t } = useTranslation("backup");
  const account = useAccount();
  const today = useToday();
  const safetyCopy = useLocalValue(SAFETY_COPY);
  if (!safetyCopy) return null;
  const mode = safetyCopy.isBeforeUndo ? "redo" : "undo";
  return (
    <Banner
      tone="success"
      title={t(`safetyCopy.${mode}.title`, { date: formatBackupTime(safetyCopy.manifest, today) })}
      message={t("safetyCopy.message")}
      actions={[
        {
          label: t(`safetyCopy.${mode}.action`),
          onPress: () => restoreSafetyCopy(account, safetyCopy),
        },
      ]}
    />
  );
}
