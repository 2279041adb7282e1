import type { ReactElement } from "react";

import { View } from "react-native";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { useIsCompactHeight } from "@/features/pin-lock/hooks/use-is-compact-height";

const DIGIT_ROWS = ["123", "456", "789"];

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  /** Shows the biometric key. */
  onBiometrics?: () => void;
}

/** An on-screen keypad, so that no third-party keyboard sees the PIN. */
export function Keypad({
  isDisabled,
  onDigit,
  onBackspace,
  onBiometrics,
}: KeypadProps): ReactElement {
  const { t } = useTranslation("pinLock");
  const isCompact = useIsCompactHeight();
  const gap = isCompact ? "sm" : "md";
  const renderDigitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      style={[styles.key(isCompact), styles.digitKey]}
    >
      <AppText variant="figure">{digit}</AppText>
    </Touchable>
  );
  const renderIconKey = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.key(isCompact)}
    >
      <Icon name={icon} color="accent" size={28} />
    </Touchable>
  );

  return (
    <Column gap={gap} style={styles.keypad}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap={gap}>
          {Array.from(digits, renderDigitKey)}
        </Row>
      ))}
      <Row gap={gap}>
        {onBiometrics ? (
          renderIconKey("finger-print", t("biometrics.title"), onBiometrics)
        ) : (
          <View style={styles.key(isCompact)} />
        )}
        {renderDigitKey("0")}
        {renderIconKey("backspace-outline", t("pad.backspace"), onBackspace)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  keypad: { alignSelf: "center", width: "100%", maxWidth: 320 },
  key: (isCompact: boolean) => ({
    flex: 1,
    height: isCompact ? theme.size.control : 66,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: theme.radius.card,
    borderColor: "transparent",
  }),
  digitKey: { borderColor: theme.colors.border, backgroundColor: theme.colors.card },
}));
