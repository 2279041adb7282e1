import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { EmptyState } from "@/components/layout/screen-states";

interface FailureScreenProps {
  reason?: "crash" | "storageUnreadable";
  retry: () => void;
}

/** Shown when the app cannot start, and by the router's error boundary. It needs no provider. */
export function FailureScreen({ reason = "crash", retry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        pose="overdue"
        title={t("errors.title")}
        message={t(`errors.${reason}`)}
        action={{ label: t("actions.retry"), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flex: 1,
    justifyContent: "center",
    padding: theme.spacing.gutter,
    backgroundColor: theme.colors.background,
  },
}));
