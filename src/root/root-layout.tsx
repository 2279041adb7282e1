import { type ReactNode, useEffect, useMemo } from "react";

import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";

import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useUnistyles } from "react-native-unistyles";
import { useStore } from "zustand";

import { useSession } from "@/data/hooks/use-account";
import { useIsFirstRun } from "@/features/onboarding/hooks/use-is-first-run";

export function RootLayout(): ReactNode {
  const isSignedIn = useStore(useSession().state, (state) => state.account !== null);
  const isFirstRun = useIsFirstRun(isSignedIn);
  const { theme, rt: runtime } = useUnistyles();
  const { background, card, text, border, accent } = theme.colors;
  const isDark = runtime.themeName === "dark";
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, card, text, border, primary: accent },
    };
  }, [isDark, background, card, text, border, accent]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  if (isFirstRun === undefined) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={isDark ? "light" : "dark"} />
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={isSignedIn} redirectTo={isFirstRun ? "/welcome" : "/sign-in"}>
              <Stack.Screen name="(account)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn} redirectTo="/">
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
