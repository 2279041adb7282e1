import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("tabs.home")}>
      {null}
    </Screen>
  );
}
