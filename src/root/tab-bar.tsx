import { type ReactElement, memo, useCallback, useLayoutEffect, useRef } from "react";

import { View } from "react-native";

import type { BottomTabBarProps } from "expo-router/js-tabs";

import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { PlainStyleSheet } from "@/components/ui/plain-view";
import { Touchable } from "@/components/ui/touchable";

export const TABS = [
  { name: "index", labelKey: "tabs.home", icon: "home" },
  { name: "debts", labelKey: "tabs.debts", icon: "receipt" },
  { name: "budget", labelKey: "tabs.budget", icon: "wallet" },
  { name: "earn", labelKey: "tabs.earn", icon: "gift" },
  { name: "settings", labelKey: "tabs.settings", icon: "settings" },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect: (name: string) => void;
}

const TabButton = memo(function TabButton({
  tab: { name, labelKey, icon },
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const color = isSelected ? "accent" : "muted";
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      haptic="selection"
      onPress={() => onSelect(name)}
      plainStyle={plainStyles.button}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={23} />
      <AppText variant="tab" color={color} align="center" style={styles.label}>
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
});

/** The navigator renders its bar twice on each navigation. Here that reaches only changed buttons. */
export function TabBar({ state, navigateToTab }: BottomTabBarProps): ReactElement {
  const latestProps = useRef({ state, navigateToTab });
  useLayoutEffect(() => {
    latestProps.current = { state, navigateToTab };
  });
  const selectTab = useCallback((name: string) => {
    const { state, navigateToTab } = latestProps.current;
    navigateToTab(state.routes.find((route) => route.name === name)!.key);
  }, []);
  const selectedName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={styles.bar}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onSelect={selectTab}
        />
      ))}
    </View>
  );
}

const plainStyles = PlainStyleSheet.create({
  button: { flex: 1, height: 57, alignItems: "center", justifyContent: "center", gap: 2 },
});

const styles = StyleSheet.create((theme, runtime) => ({
  bar: {
    flexDirection: "row",
    paddingBottom: runtime.insets.bottom,
    overflow: "hidden",
    borderTopWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  // Wider than the button on a screen of 320 points, so that the longest label fits one line.
  label: { width: 72 },
}));
