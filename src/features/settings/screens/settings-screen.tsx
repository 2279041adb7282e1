import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("tabs.settings")}>
      {null}
    </Screen>
  );
}
