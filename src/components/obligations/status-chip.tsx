import { type ReactElement, memo } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import type { DisplayStatus } from "@/lib/describe-obligation";
import type { ColorName } from "@/styles/themes";

import { STATUS_APPEARANCE } from "./obligation-appearance";

export const StatusChip = memo(function StatusChip({
  status,
  color = STATUS_APPEARANCE[status].color,
}: {
  status: DisplayStatus;
  color?: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.chip} testID="status-chip">
      <View style={styles.dot(color)} />
      <AppText variant="captionStrong" color={color}>
        {t(`statuses.${status}`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: theme.spacing.xs,
    minWidth: 80,
  },
  dot: (color: ColorName) => ({
    width: 7,
    height: 7,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
  }),
}));
