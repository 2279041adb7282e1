import { type ReactElement, useState } from "react";

import { useTranslation } from "react-i18next";

import { closeSheet, showToast } from "@/components/feedback/overlays";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { PillGroup } from "@/components/ui/pills";
import { Column, Row } from "@/components/ui/stack";
import {
  MESSAGE_LANGUAGES,
  type MessageLanguage,
} from "@/features/counterparties/lib/compose-messages";
import { logError } from "@/lib/log-error";
import { useServices } from "@/services/services-context";

/** The content of a sheet that shows a text in the chosen language, to copy or share. */
export function MessagePreview({
  composeText,
}: {
  composeText: (language: MessageLanguage) => string;
}): ReactElement {
  const { t, i18n } = useTranslation(["counterparties", "settings"]);
  const { copyText, shareText } = useServices();
  const [language, setLanguage] = useState<MessageLanguage>(i18n.language === "fil" ? "fil" : "en");
  const text = composeText(language);

  const reportFailure = (error: unknown): void => {
    logError("Copying or sharing a message", error);
    showToast(t("message.failed"), { isError: true });
  };
  const confirmCopy = (): void => {
    closeSheet();
    showToast(t("message.copied"));
  };

  return (
    <Column gap="md">
      <PillGroup
        label={t("message.language")}
        options={MESSAGE_LANGUAGES.map((value) => ({
          value,
          label: t(`settings:language.options.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      <Card>
        <AppText selectable testID="message-preview">
          {/* The word joiner keeps a minus sign on the line of its amount. */}
          {text.replaceAll("−₱", "−\u2060₱")}
        </AppText>
      </Card>
      <AppText variant="caption" color="muted">
        {t("message.hint")}
      </AppText>
      <Row isWrapping align="stretch">
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t("message.copy")}
          onPress={() => copyText(text).then(confirmCopy, reportFailure)}
          isFlexible
        />
        <Button
          icon="share-outline"
          label={t("message.share")}
          onPress={() => shareText(text).catch(reportFailure)}
          isFlexible
        />
      </Row>
    </Column>
  );
}
