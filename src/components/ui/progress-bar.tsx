import { type ReactElement, memo } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { toPercent } from "@/lib/describe-obligation";

import { PlainView } from "./plain-view";

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  isOnHero?: boolean;
  /** Defaults to "N% paid". */
  label?: string;
}

const ProgressFill = memo(function ProgressFill({ isOnHero }: { isOnHero: boolean }): ReactElement {
  return <View style={styles.fill(isOnHero)} />;
});

export function ProgressBar({ progress, isOnHero = false, label }: ProgressBarProps): ReactElement {
  const { t } = useTranslation();
  const percent = toPercent(progress);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label ?? t("percentPaid", { percent })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track(isOnHero)}
    >
      <PlainView style={{ flex: 1, width: `${percent}%` }}>
        <ProgressFill isOnHero={isOnHero} />
      </PlainView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (isOnHero: boolean) => ({
    height: isOnHero ? 7 : 5,
    borderRadius: theme.radius.pill,
    overflow: "hidden",
    backgroundColor: isOnHero ? theme.colors.heroDivider : theme.colors.track,
  }),
  fill: (isOnHero: boolean) => ({
    flex: 1,
    borderRadius: theme.radius.pill,
    backgroundColor: isOnHero ? theme.colors.mango : theme.colors.accent,
  }),
}));
