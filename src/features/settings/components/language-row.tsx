import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";

import { closeSheet, showSheet } from "@/components/feedback/overlays";
import { ListRow } from "@/components/ui/list-row";
import { PillGroup } from "@/components/ui/pills";
import { userProfileSchema } from "@/domain/schemas/user-profile";
import { usePreferences } from "@/features/settings/hooks/use-preferences";

const LANGUAGES = userProfileSchema.shape.language.unwrap().options;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation("settings");
  const [profile, savePreferences] = usePreferences();
  const title = t("language.title");
  const content = (
    <PillGroup
      label={title}
      options={LANGUAGES.map((value) => ({ value, label: t(`language.options.${value}`) }))}
      value={profile.language}
      onChange={(language) => {
        closeSheet();
        savePreferences({ language });
      }}
    />
  );
  return (
    <ListRow
      icon="language-outline"
      title={title}
      subtitle={t(`language.options.${profile.language}`)}
      hasChevron
      onPress={() => showSheet({ title, content })}
    />
  );
}
