import type { ReactElement } from "react";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { TEMPLATE_ICONS } from "@/components/obligations/obligation-appearance";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { TEMPLATE_IDS, type TemplateId } from "@/domain/schemas/obligation";

/** Null is the blank form. */
const TEMPLATE_CHOICES = [...TEMPLATE_IDS, null];
/** Fits the longest word of a label at the default text size. */
const MINIMUM_TILE_WIDTH = 84;

function getTemplateIcon(templateId: TemplateId | null): IconName {
  return templateId ? TEMPLATE_ICONS[templateId] : "create-outline";
}

export function TemplateGrid({
  onSelect,
}: {
  onSelect: (templateId: TemplateId | null) => void;
}): ReactElement {
  const { t } = useTranslation("obligationForm");
  return (
    <Section title={t("chooseTemplate")} testID="template-grid">
      <Row gap="none" align="flex-start" isWrapping>
        {TEMPLATE_CHOICES.map((templateId) => (
          <Touchable
            key={templateId}
            haptic="selection"
            onPress={() => onSelect(templateId)}
            style={styles.tile}
          >
            <IconTile name={getTemplateIcon(templateId)} />
            <AppText variant="caption" align="center">
              {t(`templates.${templateId ?? "blank"}.label`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

export function SelectedTemplate({
  templateId,
  onChange,
}: {
  templateId: TemplateId | null;
  onChange: () => void;
}): ReactElement {
  const { t } = useTranslation("obligationForm");
  return (
    <ListRow
      icon={getTemplateIcon(templateId)}
      title={t(`templates.${templateId ?? "blank"}.label`)}
      subtitle={t(`templates.${templateId ?? "blank"}.description`)}
      accessory={<Button variant="link" label={t("changeTemplate")} onPress={onChange} />}
    />
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  tile: {
    flexGrow: 1,
    flexBasis: "25%",
    minWidth: MINIMUM_TILE_WIDTH * runtime.fontScale,
    alignItems: "center",
    gap: theme.spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: theme.spacing.sm,
  },
}));
