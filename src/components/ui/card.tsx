import type { ReactElement, ReactNode } from "react";

import { View } from "react-native";

import { StyleSheet } from "react-native-unistyles";

import { Touchable } from "./touchable";

interface CardProps {
  /** `hero` is the accent-coloured card; its text uses the colours `onHero` and `onHeroMuted`. */
  variant?: "plain" | "hero";
  onPress?: () => void;
  testID?: string;
  children: ReactNode;
}

export function Card({ variant = "plain", onPress, ...props }: CardProps): ReactElement {
  const style = [styles.card, variant === "hero" && styles.hero];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={style} />
  ) : (
    <View {...props} style={style} />
  );
}

export function Divider({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  return <View style={styles.divider(isOnHero)} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.spacing.sm,
    padding: theme.spacing.lg,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  hero: {
    gap: theme.spacing.md,
    padding: theme.spacing.gutter,
    borderWidth: 0,
    backgroundColor: theme.colors.hero,
  },
  divider: (isOnHero: boolean) => ({
    height: 1,
    backgroundColor: isOnHero ? theme.colors.heroDivider : theme.colors.border,
  }),
}));
