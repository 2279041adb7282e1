import type { ReactElement } from "react";

import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { BirdHeader } from "@/components/bird/bird-header";
import { AppText } from "@/components/ui/app-text";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/stack";
import { useAccount } from "@/data/hooks/use-account";
import { pickSheet } from "@/features/import-export/lib/pick-sheet";

export function ImportSection(): ReactElement {
  const { t } = useTranslation("importExport");
  const account = useAccount();
  const { mutate, isPending, data: refusal } = useMutation({ mutationFn: pickSheet });
  return (
    <Column gap="md">
      <Card variant="hero">
        <BirdHeader pose="welcome">
          <AppText variant="label" color="onHeroMuted">
            {t("pick.label")}
          </AppText>
          <AppText variant="figure" color="onHero">
            {t("pick.title")}
          </AppText>
          <AppText variant="footnote" color="onHeroMuted">
            {t("pick.message")}
          </AppText>
        </BirdHeader>
        <Button
          variant="mango"
          icon="document-text-outline"
          label={t("pick.action")}
          isBusy={isPending}
          onPress={() => mutate(account)}
        />
      </Card>
      {!!refusal && <Banner tone="danger" title={t("pick.refused")} message={refusal} />}
      <AppText variant="footnote" color="muted">
        {t("pick.hint")}
      </AppText>
    </Column>
  );
}
