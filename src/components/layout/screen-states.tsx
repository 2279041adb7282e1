import type { ReactElement } from "react";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { Bird } from "@/components/bird/bird";
import type { BirdPose } from "@/components/bird/poses";
import { AppText } from "@/components/ui/app-text";
import { type Action, Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Column } from "@/components/ui/stack";
import { describeStorageError } from "@/lib/describe-storage-error";

import { Screen } from "./screen";

interface EmptyStateProps {
  pose?: BirdPose;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({
  pose = "calm",
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" style={styles.state}>
      <Bird pose={pose} size={112} />
      <Column gap="xs" style={styles.text}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

/** A spinner or, given the `error` of a failed local read, its explanation. */
export function LoadingState({ error }: { error?: unknown }): ReactElement {
  const { t } = useTranslation();
  if (error)
    return (
      <EmptyState
        pose="overdue"
        title={t("errors.title")}
        message={describeStorageError(error, "read")}
      />
    );
  return (
    <Column align="center" style={styles.state}>
      <Spinner />
    </Column>
  );
}

/** Replaces a screen whose record is not on the device, or whose link is unknown. */
export function UnavailableScreen({
  reason,
}: {
  reason: "unavailable" | "notDownloaded" | "unknownLink";
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("errors.notFound")}>
      <EmptyState
        title={t(`errors.${reason}`)}
        action={{ label: t("actions.goHome"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  state: { paddingVertical: theme.spacing.xl },
  text: { width: "100%", maxWidth: 320 },
}));
