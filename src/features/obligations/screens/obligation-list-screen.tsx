import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";

export function ObligationListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("tabs.debts")}>
      {null}
    </Screen>
  );
}
