import { type ReactElement, memo } from "react";

import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { Section } from "@/components/ui/section";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { HapticsRow } from "@/features/settings/components/haptics-row";
import { LanguageRow } from "@/features/settings/components/language-row";
import { LinkRow } from "@/features/settings/components/link-row";
import { ProfileCard } from "@/features/settings/components/profile-card";
import { SignOutButton } from "@/features/settings/components/sign-out-button";
import { SyncRow } from "@/features/settings/components/sync-row";

export const SettingsScreen = memo(function SettingsScreen(): ReactElement {
  const { t } = useTranslation(["settings", "common", "pinLock"]);
  const hasPin = usePinLock().record !== null;
  return (
    <Screen kind="tab" title={t("common:tabs.settings")}>
      <ProfileCard />
      <Section title={t("sections.preferences")}>
        <LinkRow icon="alarm-outline" title={t("links.reminders")} href="/reminder-settings" />
        <LinkRow icon="color-palette-outline" title={t("appearance.title")} href="/appearance" />
        <LanguageRow />
        <HapticsRow />
      </Section>
      <Section title={t("sections.data")}>
        <SyncRow />
        <LinkRow icon="mail-outline" title={t("links.invites")} href="/invites" />
        <LinkRow icon="cloud-upload-outline" title={t("links.backup")} href="/backup" />
        <LinkRow icon="swap-vertical" title={t("links.importExport")} href="/import-export" />
      </Section>
      <Section title={t("sections.account")}>
        <LinkRow
          icon="sparkles-outline"
          tone="warning"
          title={t("links.premium")}
          href="/premium"
        />
        <LinkRow
          icon="lock-closed-outline"
          title={t("pinLock:title")}
          subtitle={t(hasPin ? "pinLock:on" : "pinLock:off")}
          href="/pin-settings"
        />
        <LinkRow icon="key-outline" title={t("password.title")} href="/change-password" />
        <LinkRow
          icon="trash-outline"
          tone="danger"
          title={t("deletion.title")}
          href="/delete-account"
        />
      </Section>
      <Section title={t("sections.support")}>
        <LinkRow icon="help-circle-outline" title={t("links.help")} href="/help" />
        <LinkRow icon="information-circle-outline" title={t("links.about")} href="/about" />
        <LinkRow icon="shield-checkmark-outline" title={t("links.privacy")} href="/privacy" />
        <LinkRow icon="document-text-outline" title={t("links.terms")} href="/terms" />
      </Section>
      <SignOutButton />
    </Screen>
  );
});
