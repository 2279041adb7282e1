import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";

export function EarnScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("tabs.earn")}>
      {null}
    </Screen>
  );
}
