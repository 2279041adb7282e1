import type { ReactElement } from "react";

import { Tabs } from "expo-router/js-tabs";

import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { triggerHaptic } from "@/components/feedback/haptics";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";

const TAB_BAR_HEIGHT = 58;
/** Wider than the padded item, so that the longest label fits a screen of 320 points. */
const LABEL_STYLE = { width: 72 };

const TAB_ROUTES = [
  { name: "index", labelKey: "home", icon: "home" },
  { name: "debts", labelKey: "debts", icon: "receipt" },
  { name: "budget", labelKey: "budget", icon: "wallet" },
  { name: "earn", labelKey: "earn", icon: "gift" },
  { name: "settings", labelKey: "settings", icon: "settings" },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: () => triggerHaptic("selection") }}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: ({ focused, children }) => (
          <AppText
            variant="tab"
            color={focused ? "accent" : "muted"}
            align="center"
            style={LABEL_STYLE}
          >
            {children}
          </AppText>
        ),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TAB_ROUTES.map(({ name, labelKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(`tabs.${labelKey}`),
            tabBarAccessibilityLabel: t(`tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? "accent" : "muted"}
                size={23}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
