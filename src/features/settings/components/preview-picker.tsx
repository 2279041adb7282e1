import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { router } from "expo-router";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { Touchable } from "@/components/ui/touchable";
import { isTextOversized } from "@/styles/text-scale";

export const PREVIEW_SIZE = 52;

interface PreviewOption<Value> {
  value: Value;
  label: string;
  /** A circle of `PREVIEW_SIZE` points. */
  preview: ReactNode;
  /** Opens Premium instead of being selected. */
  isLocked: boolean;
}

interface PreviewPickerProps<Value> {
  title: string;
  options: readonly PreviewOption<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** A single choice among round previews. */
export function PreviewPicker<Value extends string>({
  title,
  options,
  selectedValue,
  onChange,
}: PreviewPickerProps<Value>): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <Section title={title} gap="sm">
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {options.map(({ value, label, preview, isLocked }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={isLocked ? t("appearance.premiumOption", { name: label }) : label}
              haptic="selection"
              onPress={() => (isLocked ? router.navigate("/premium") : onChange(value))}
              style={styles.option}
            >
              <View style={styles.ring(isSelected)}>
                {preview}
                {(isSelected || isLocked) && (
                  <View style={styles.badge}>
                    <Icon name={isSelected ? "checkmark" : "lock-closed"} size={12} />
                  </View>
                )}
              </View>
              <AppText variant={isSelected ? "captionStrong" : "caption"} align="center">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: theme.spacing.md },
  option: {
    minWidth: isTextOversized(runtime.screen.width, runtime.fontScale) ? "50%" : "25%",
    alignItems: "center",
    gap: theme.spacing.xs,
  },
  ring: (isSelected: boolean) => ({
    padding: 3,
    borderWidth: 2,
    borderRadius: theme.radius.pill,
    borderColor: isSelected ? theme.colors.accent : "transparent",
  }),
  badge: {
    position: "absolute",
    right: -2,
    bottom: -2,
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: theme.radius.pill,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));
