import type { ReactElement } from "react";

import Constants from "expo-constants";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/layout/screen-states";
import { LegalLinks } from "@/components/ui/legal-links";
import { TextSection } from "@/features/help/components/text-section";

const SECTION_KEYS = ["purpose", "bird", "languages"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation("help", { keyPrefix: "about" });
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t("title")}>
      <EmptyState
        pose="welcome"
        title={t("appName")}
        message={version && t("version", { version })}
      />
      {SECTION_KEYS.map((key) => (
        <TextSection key={key} title={t(`${key}.title`)} body={t(`${key}.body`)} />
      ))}
      <LegalLinks />
    </Screen>
  );
}
