import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Banner } from "@/components/ui/banner";
import { TextSection } from "@/features/help/components/text-section";

const SECTION_KEYS = [
  "collected",
  "storage",
  "access",
  "earnings",
  "permissions",
  "device",
  "export",
  "deletion",
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation("help", { keyPrefix: "privacy" });
  return (
    <Screen title={t("title")}>
      <Banner icon="shield-checkmark-outline" message={t("summary")} />
      {SECTION_KEYS.map((key) => (
        <TextSection key={key} title={t(`${key}.title`)} body={t(`${key}.body`)} />
      ))}
    </Screen>
  );
}
