import type { ReactElement } from "react";

import { router } from "expo-router";

import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Spinner } from "@/components/ui/spinner";
import { useAccount } from "@/data/hooks/use-account";
import { type ExportKind, shareExport } from "@/features/import-export/lib/share-export";

const EXPORT_ROWS = [
  { kind: "debts", icon: "receipt-outline" },
  { kind: "payments", icon: "cash-outline" },
] as const;

export function ExportSection(): ReactElement {
  const { t } = useTranslation("importExport");
  const account = useAccount();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (kind: ExportKind) => shareExport(account, kind),
  });
  const pendingKind = isPending ? variables : undefined;
  return (
    <Section title={t("export.title")}>
      {EXPORT_ROWS.map(({ kind, icon }) => (
        <ListRow
          key={kind}
          icon={icon}
          title={t(`export.${kind}`)}
          subtitle={t(`export.${kind}Hint`)}
          hasChevron={kind !== pendingKind}
          accessory={kind === pendingKind && <Spinner />}
          onPress={() => {
            if (!isPending) mutate(kind);
          }}
        />
      ))}
      <ListRow
        icon="cloud-upload-outline"
        title={t("export.backup")}
        subtitle={t("export.backupHint")}
        hasChevron
        onPress={() => router.navigate("/backup")}
      />
    </Section>
  );
}
