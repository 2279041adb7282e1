import type { ReactElement } from "react";

import { Platform } from "react-native";

import { router } from "expo-router";

import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { showSaveError } from "@/components/feedback/overlays";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/layout/screen-states";
import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Column } from "@/components/ui/stack";
import { SwitchRow } from "@/components/ui/switch-row";
import { usePinLock } from "@/features/pin-lock/hooks/use-pin-lock";
import { useServices } from "@/services/services-context";

import type { PinAction } from "./pin-entry-screen";

function openPinEntry(action: PinAction): void {
  router.navigate({ pathname: "/pin-entry", params: { action } });
}

export function PinSettingsScreen(): ReactElement {
  const { t } = useTranslation("pinLock");
  const { biometrics } = useServices();
  const { lock, record } = usePinLock();
  const { data: isEnrolled } = useQuery({
    queryKey: ["biometricEnrollment"],
    queryFn: () => biometrics.isEnrolled(),
  });

  return (
    <Screen title={t("title")}>
      <EmptyState
        pose={record ? "calm" : "welcome"}
        title={t(record ? "settings.enabled" : "settings.disabled")}
        message={t("settings.description")}
      />
      {record ? (
        <Column gap="none">
          {(isEnrolled || record.isBiometricUnlockEnabled) && (
            <SwitchRow
              icon="finger-print"
              title={t("biometrics.title")}
              subtitle={t("biometrics.description")}
              value={record.isBiometricUnlockEnabled}
              onChange={(isEnabled) =>
                isEnabled
                  ? openPinEntry("biometrics")
                  : lock.setBiometricUnlock(false).catch(showSaveError)
              }
            />
          )}
          <ListRow
            icon="keypad-outline"
            title={t("actions.change")}
            hasChevron
            onPress={() => openPinEntry("change")}
          />
          <ListRow
            icon="lock-open-outline"
            tone="danger"
            title={t("actions.remove")}
            hasChevron
            onPress={() => openPinEntry("remove")}
          />
        </Column>
      ) : (
        <Button
          icon="lock-closed-outline"
          label={t("actions.set")}
          onPress={() => openPinEntry("set")}
        />
      )}
      <AppText variant="footnote" color="muted" align="center">
        {t(Platform.OS === "android" ? "settings.noteAndroid" : "settings.note")}
      </AppText>
    </Screen>
  );
}
