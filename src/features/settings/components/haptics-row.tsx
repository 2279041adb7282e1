import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/ui/switch-row";
import { usePreferences } from "@/features/settings/hooks/use-preferences";

export function HapticsRow(): ReactElement {
  const { t } = useTranslation("settings");
  const [profile, savePreferences] = usePreferences();
  return (
    <SwitchRow
      icon="pulse-outline"
      title={t("haptics.title")}
      subtitle={t("haptics.description")}
      value={profile.hapticsOn}
      onChange={(hapticsOn) => savePreferences({ hapticsOn })}
    />
  );
}
